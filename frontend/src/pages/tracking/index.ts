export { TrackingPage } from './ui/TrackingPage';
