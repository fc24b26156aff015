export { type ReadSheet, usePickedSheet } from './model/usePickedSheet';
export { useReview } from './model/useReview';
export { PickScreen } from './ui/PickScreen';
export { ReviewScreen } from './ui/ReviewScreen';
