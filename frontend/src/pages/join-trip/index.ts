export { JoinTripPage } from './ui/JoinTripPage';
