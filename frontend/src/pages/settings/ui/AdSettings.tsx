export { AdToggles as AdSettings } from '@/features/partner-ads';
