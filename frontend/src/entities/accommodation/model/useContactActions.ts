import { mailLink, phoneLink, webLink } from '@camper/domain/accommodations';
import { positionOf } from '@camper/domain/geo';
import type { Accommodation } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { mapsLink } from '@/shared/device/mapsLink';
import { showToast } from '@/shared/ui/toast';

/** What one tap can do for an accommodation. An action is absent where there is nothing to open. */
export function useContactActions(accommodation: Accommodation) {
  const { t } = useTranslation('accommodationDetail');
  const { name, address, bookingRef } = accommodation;

  function opening(link: string | undefined) {
    if (!link) return undefined;
    return () =>
      void Linking.openURL(link).catch(() => showToast(t('cannotOpen')));
  }

  return {
    openMaps: opening(
      mapsLink({ name, address, position: positionOf(accommodation) })
    ),
    call: opening(phoneLink(accommodation.phone)),
    write: opening(mailLink(accommodation.email, bookingRef)),
    openWebsite: opening(webLink(accommodation.website)),
    openBooking: opening(webLink(accommodation.bookingLink)),
  };
}
