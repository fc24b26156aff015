export { eraseRecords, moveRecords } from './moveRecords.ts';
export { RecordBatch } from './recordBatch.ts';
export { syncRoutes } from './routes.ts';
export { findRow, remotePathOf, withFile, type Row } from './rows.ts';
