export { TripAccommodations } from './ui/TripAccommodations';
