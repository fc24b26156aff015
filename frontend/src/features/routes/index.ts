export { exportTrip } from './model/exportTrip';
export {
  obviousTrip,
  takesRecordings,
  takesTracks,
  tripIdForTrack,
} from './model/tripChoices';
export { useAttempt } from './model/useAttempt';
export { useDestination } from './model/useDestination';
export { useGpxFile } from './model/useGpxFile';
export { useShowSavedTrack } from './model/useShowSavedTrack';
export { requestStart, useSwitchOn } from './model/useSwitchOn';
export { GpxPickScreen } from './ui/GpxPickScreen';
export { GpxPreviewScreen } from './ui/GpxPreviewScreen';
export { RecordingBar } from './ui/RecordingBar';
export { RecordingScreen } from './ui/RecordingScreen';
export { SaveRecordingScreen } from './ui/SaveRecordingScreen';
export { StartProblemNotice } from './ui/StartProblemNotice';
export { StartScreen } from './ui/StartScreen';
