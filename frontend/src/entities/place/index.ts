export { placeIcons } from './model/placeIcons';
export { PlaceRow } from './ui/PlaceRow';
