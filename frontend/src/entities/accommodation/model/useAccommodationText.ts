import { billOf, nightsOf } from '@camper/domain/accommodations';
import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';

export interface FactsStyle {
  /** True unless told otherwise. */
  withKind?: boolean;
  withYear?: boolean;
}

/** The short texts by which every screen describes an accommodation. */
export function useAccommodationText() {
  const { t } = useTranslation('accommodation');
  const format = useFormat();
  return {
    /** `Campsite · 13–15 Oct · 2 nights` */
    facts: (
      accommodation: Accommodation,
      { withKind = true, withYear = false }: FactsStyle = {}
    ) =>
      [
        withKind && t(`kind.${accommodation.kind}`),
        format.dayRange(accommodation.checkIn, accommodation.checkOut, {
          year: withYear,
        }),
        t('nights', { count: nightsOf(accommodation) }).replace(' ', '\u00a0'),
      ]
        .filter(Boolean)
        .join('\u00a0· '),

    /** The bill's total or "Free"; nothing when no price is known. */
    price(accommodation: Accommodation): string | undefined {
      const { total, isFree, currency } = billOf(accommodation);
      if (isFree) return t('free');
      return total === undefined ? undefined : format.money(total, currency);
    },

    /** `Pitch 42`, or `Room 42` under a roof. */
    pitch({ kind, pitchNumber: number }: Accommodation): string | undefined {
      if (!number) return undefined;
      const hasRooms = kind === 'hotel' || kind === 'holiday_rental';
      return t(hasRooms ? 'roomNumber' : 'pitchNumber', { number });
    },
  };
}
