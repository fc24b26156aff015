export { HelpCentrePage } from './ui/HelpCentrePage';
