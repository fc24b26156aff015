export { toVehicleValues, vehicleFormSchema } from './model/vehicleForm';
export { VehicleEditorScreen } from './ui/VehicleEditorScreen';
export { VehicleListScreen } from './ui/VehicleListScreen';
