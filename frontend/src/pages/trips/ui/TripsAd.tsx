import { AdSlot } from '@/features/partner-ads';

export function TripsAd() {
  return <AdSlot area="trips" className="mb-4" />;
}
