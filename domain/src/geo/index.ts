export * from './distance.ts';
export * from './position.ts';
export * from './readCoordinates.ts';
