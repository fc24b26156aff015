export { DeviceSyncPage } from './ui/DeviceSyncPage';
