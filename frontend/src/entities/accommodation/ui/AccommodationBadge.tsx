import { balanceOf, type Payment } from '@camper/domain/accommodations';
import type { Accommodation, BookingStatus } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone } from '@/shared/ui/Badge';

const statusTones: Record<BookingStatus, BadgeTone> = {
  none: 'neutral',
  requested: 'attention',
  confirmed: 'good',
  cancelled: 'neutral',
};

interface StatusBadgeProps {
  status: BookingStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation('accommodation');
  if (status === 'none') return null;
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

interface AccommodationBadgeProps {
  accommodation: Accommodation;
  payments?: readonly Payment[];
}

/** The one thing worth knowing in a list. An open request outranks having paid. */
export function AccommodationBadge({
  accommodation,
  payments,
}: AccommodationBadgeProps) {
  const { t } = useTranslation('accommodation');
  const status = accommodation.bookingStatus;
  const isPaid = balanceOf(accommodation, payments).state === 'paid';
  return isPaid && status !== 'requested' ? (
    <Badge label={t('paid')} tone="good" />
  ) : (
    <StatusBadge status={status} />
  );
}
