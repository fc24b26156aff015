export { AccommodationsPage } from './ui/AccommodationsPage';
