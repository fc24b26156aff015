export { TripDetailScreen } from './ui/TripDetailScreen';
export { TripOverview } from './ui/TripOverview';
