export { deletionOf, type PaymentsFate } from './model/deletion';
export { AccommodationDetailScreen } from './ui/AccommodationDetailScreen';
