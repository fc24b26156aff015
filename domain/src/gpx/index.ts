export * from './limits.ts';
export * from './readGpx.ts';
export * from './writeGpx.ts';
