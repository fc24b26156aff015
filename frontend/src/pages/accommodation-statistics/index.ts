export { AccommodationStatisticsPage } from './ui/AccommodationStatisticsPage';
