import { type AdArea, adAreas } from '@camper/domain/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/shared/ui/SectionTitle';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { Text } from '@/shared/ui/Text';

import { adPreferences } from '../model/adPreferences';

export function AdToggles() {
  const { t } = useTranslation('ads');
  return (
    <View className="gap-1">
      <SectionTitle title={t('title')} />
      <Text variant="note" tone="secondary">
        {t('explanation')}
      </Text>
      {adAreas.map((area) => (
        <AdToggle key={area} area={area} />
      ))}
    </View>
  );
}

interface AdToggleProps {
  area: AdArea;
}

function AdToggle({ area }: AdToggleProps) {
  const { t } = useTranslation('ads');
  const preference = adPreferences[area];
  return (
    <SwitchRow
      label={t(`area.${area}`)}
      value={preference.useValue()}
      onChange={preference.set}
      testID={`settings-ads-${area}`}
    />
  );
}
