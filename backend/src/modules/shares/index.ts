export { moveShares } from './moveShares.ts';
export { shareRoutes } from './routes.ts';
