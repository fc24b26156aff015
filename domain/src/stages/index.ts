export * from './stageEnds.ts';
export * from './stageOrder.ts';
export * from './stageTracks.ts';
export * from './timeline.ts';
export * from './tripLines.ts';
