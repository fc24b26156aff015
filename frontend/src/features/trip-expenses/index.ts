export { TripExpenses } from './ui/TripExpenses';
