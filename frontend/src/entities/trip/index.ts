export { useTripDates } from './model/useTripDates';
export { NoTrips } from './ui/NoTrips';
export { TripCard } from './ui/TripCard';
export { TripStatusBadge } from './ui/TripStatusBadge';
export { LockedTripsNote } from './ui/LockedTripsNote';
