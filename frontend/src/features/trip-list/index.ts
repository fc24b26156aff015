export { TripListScreen } from './ui/TripListScreen';
