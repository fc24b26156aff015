export { VehiclesPage } from './ui/VehiclesPage';
