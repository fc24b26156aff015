export { AccommodationDetailPage } from './ui/AccommodationDetailPage';
