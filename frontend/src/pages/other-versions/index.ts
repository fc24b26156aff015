export { OtherVersionsPage } from './ui/OtherVersionsPage';
