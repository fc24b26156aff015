import { type Accommodation, facilities } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { facilityIcons } from '@/entities/accommodation';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { Section } from './Section';

interface FacilitiesSectionProps {
  answers: Accommodation['facilities'];
}

/** Those that are unknown are left out. */
export function FacilitiesSection({ answers = {} }: FacilitiesSectionProps) {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const known = [true, false].flatMap((answer) =>
    facilities.filter((facility) => answers[facility] === answer)
  );
  if (known.length === 0) return null;

  return (
    <Section
      title={t('facilities.title')}
      testID="accommodation-detail-facilities"
    >
      <View className="flex-row flex-wrap gap-2 py-1">
        {known.map((facility) => {
          const isThere = answers[facility];
          return (
            <View
              key={facility}
              className={`min-h-10 max-w-full flex-row items-center gap-2 rounded-control border px-3 py-1 ${isThere ? 'border-tile bg-tile' : 'border-dashed border-rim'}`}
            >
              <Icon
                name={isThere ? facilityIcons[facility] : 'close'}
                size={20}
                tone={isThere ? 'main' : 'secondary'}
              />
              <Text
                variant="note"
                tone={isThere ? 'main' : 'secondary'}
                className="shrink"
              >
                {isThere
                  ? t(`accommodation:facility.${facility}`)
                  : t(`facilities.without.${facility}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
