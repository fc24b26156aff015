export { type TripForm, tripFormSchema, toTripValues } from './model/tripForm';
export { TripEditorScreen } from './ui/TripEditorScreen';
