export { StatisticsScreen } from './ui/StatisticsScreen';
