export { AccommodationEditorPage } from './ui/AccommodationEditorPage';
