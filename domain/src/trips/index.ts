export * from './tripOrder.ts';
export * from './tripStatus.ts';
export * from './tripSummary.ts';
