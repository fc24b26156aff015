export * from './tripOrder.ts';
export * from './tripStatus.ts';
