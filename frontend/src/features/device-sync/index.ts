export { DeviceSyncScreen } from './ui/DeviceSyncScreen';
export { SyncSettingsRows } from './ui/SyncSettingsRows';
