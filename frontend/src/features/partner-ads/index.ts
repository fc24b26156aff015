export { AdSlot } from './ui/AdSlot';
export { AdToggles } from './ui/AdToggles';
