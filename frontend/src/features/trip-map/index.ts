export { TripMap } from './ui/TripMap';
