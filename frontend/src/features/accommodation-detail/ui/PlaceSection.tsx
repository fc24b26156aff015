import { formatPosition, positionOf } from '@camper/domain/geo';
import type { Accommodation } from '@camper/domain/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContactActions } from '@/entities/accommodation';
import { MapView } from '@/shared/map';

import { CopyRow, FactRow, LinkRow } from './FactRow';
import { Section } from './Section';

interface PlaceSectionProps {
  accommodation: Accommodation;
}

export function PlaceSection({ accommodation }: PlaceSectionProps) {
  const { t } = useTranslation('accommodationDetail');
  const { call, write, openWebsite } = useContactActions(accommodation);
  const { id, name, lat, lon, address, phone, email, website } = accommodation;
  const pins = useMemo(() => {
    const position = positionOf({ lat, lon });
    return position && [{ id, title: name, ...position }];
  }, [id, name, lat, lon]);
  if (!(pins || address || phone || email || website)) return null;

  return (
    <Section title={t('place.title')} testID="accommodation-detail-place">
      {pins && (
        <MapView
          isPreview
          pins={pins}
          className="h-44 overflow-hidden rounded-card"
        />
      )}
      <View>
        <CopyRow label={t('place.address')} value={address} />
        <CopyRow
          label={t('place.position')}
          value={pins && formatPosition(pins[0])}
        />
        <FactRow
          label={t('place.phone')}
          value={phone}
          icon="phone-outline"
          onPress={call}
        />
        <FactRow
          label={t('place.email')}
          value={email}
          icon="email-outline"
          onPress={write}
        />
        <LinkRow
          label={t('place.website')}
          value={website}
          onPress={openWebsite}
        />
      </View>
    </Section>
  );
}
