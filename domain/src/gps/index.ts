export * from './codec.ts';
export * from './filter.ts';
export * from './filterSegment.ts';
export * from './outline.ts';
export * from './packTrack.ts';
export * from './point.ts';
