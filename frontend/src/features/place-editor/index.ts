export {
  placeFormSchema,
  takeCampsite,
  toPlaceFields,
  toPlaceValues,
} from './model/placeForm';
export { PlaceEditorScreen } from './ui/PlaceEditorScreen';
