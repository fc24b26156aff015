export { TripsPage } from './ui/TripsPage';
