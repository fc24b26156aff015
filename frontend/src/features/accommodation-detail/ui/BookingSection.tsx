import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge, useContactActions } from '@/entities/accommodation';
import { useFormat } from '@/shared/i18n';

import { CopyRow, FactRow, LinkRow } from './FactRow';
import { Section } from './Section';

interface BookingSectionProps {
  accommodation: Accommodation;
}

export function BookingSection({ accommodation }: BookingSectionProps) {
  const { t } = useTranslation('accommodationDetail');
  const format = useFormat();
  const { openBooking } = useContactActions(accommodation);
  const { bookingStatus, bookingRef, bookedThrough, bookingLink } =
    accommodation;
  const [cancelBy, payBy] = [
    accommodation.freeCancellationUntil,
    accommodation.balanceDueOn,
  ].map((day) => day && format.day(day));
  const hasFacts =
    bookingRef || bookedThrough || bookingLink || cancelBy || payBy;
  if (bookingStatus === 'none' && !hasFacts) return null;

  return (
    <Section
      title={t('booking.title')}
      trailing={<StatusBadge status={bookingStatus} />}
      testID="accommodation-detail-booking"
    >
      <View>
        <CopyRow
          label={t('booking.reference')}
          value={bookingRef}
          testID="accommodation-detail-reference"
        />
        <FactRow label={t('booking.through')} value={bookedThrough} />
        <LinkRow
          label={t('booking.link')}
          value={bookingLink}
          onPress={openBooking}
          testID="accommodation-detail-booking-link"
        />
        <FactRow label={t('booking.freeCancellation')} value={cancelBy} />
        <FactRow label={t('booking.balanceDue')} value={payBy} />
      </View>
    </Section>
  );
}
