export { accommodationChanges } from './model/changes';
export { accommodationFormSchema } from './model/formSchema';
export {
  newAccommodation,
  startingDates,
  startingTrip,
  tripWithHabits,
} from './model/start';
export { NEW_TRIP, type Start, toAccommodationValues } from './model/values';
export { AccommodationEditorScreen } from './ui/AccommodationEditorScreen';
