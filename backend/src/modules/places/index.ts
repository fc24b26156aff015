export { readCampsiteFile } from './campsiteFile.ts';
export { storeCampsites } from './campsites.ts';
export { placeRoutes } from './routes.ts';
