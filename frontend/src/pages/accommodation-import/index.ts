export { AccommodationImportPage } from './ui/AccommodationImportPage';
