export { deletionOf } from './model/deletion';
export { AccommodationDetailScreen } from './ui/AccommodationDetailScreen';
