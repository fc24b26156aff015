import { AdSlot } from '@/features/partner-ads';

export function DashboardAd() {
  return <AdSlot area="dashboard" />;
}
