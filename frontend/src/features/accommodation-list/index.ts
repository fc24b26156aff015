export { type Selection, useSelection } from './model/useSelection';
export { AccommodationListScreen } from './ui/AccommodationListScreen';
export type { EntryProps } from './ui/SelectionList';
