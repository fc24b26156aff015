export { facilityIcons, kindIcons } from './model/icons';
export { useAccommodationText } from './model/useAccommodationText';
export { useCalendarExport } from './model/useCalendarExport';
export { AccommodationBadge, StatusBadge } from './ui/AccommodationBadge';
export { AccommodationCard } from './ui/AccommodationCard';
export { AccommodationRow } from './ui/AccommodationRow';
export { BillLines } from './ui/BillLines';
export { Rating } from './ui/Rating';
export { useContactActions } from './model/useContactActions';
