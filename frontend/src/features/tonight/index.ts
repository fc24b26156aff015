export { TonightCard } from './ui/TonightCard';
