export { NearbyCampsites } from './ui/NearbyCampsites';
