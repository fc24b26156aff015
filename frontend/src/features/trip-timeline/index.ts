export { TripTimeline } from './ui/TripTimeline';
