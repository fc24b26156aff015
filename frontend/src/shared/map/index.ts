export { MapView, type MapViewProps } from './MapView';
export type { MapPin } from './messages';
export {
  PositionField,
  type PositionFieldProps,
} from './position/PositionField';
export {
  positionText,
  readPosition,
  typedPosition,
} from './position/positionValue';
