export { useTrackText } from './model/useTrackText';
