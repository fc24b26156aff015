export { OtherVersionsScreen } from './ui/OtherVersionsScreen';
