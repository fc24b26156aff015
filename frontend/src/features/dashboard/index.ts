export { DashboardScreen } from './ui/DashboardScreen';
export { DraftNotice } from './ui/DraftNotice';
