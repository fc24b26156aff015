import { facilities, type Facility } from '@camper/domain/records';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { facilityIcons } from '@/entities/accommodation';
import { Fold } from '@/shared/ui/Fold';
import { Text } from '@/shared/ui/Text';

import { type FormProps, idOf, useEditorText } from './parts';
import { summaryOf } from './Section';
import { YesOrNo } from './YesOrNo';

export function FacilitiesSection({ form: { control } }: FormProps) {
  const t = useEditorText();
  const { value: known, onChange } = useController({
    control,
    name: 'facilities',
  }).field;
  const nameOf = (facility: Facility) =>
    t(`accommodation:facility.${facility}`);

  function answer(facility: Facility, isThere: boolean | null) {
    const { [facility]: _, ...others } = known;
    onChange(isThere === null ? others : { ...others, [facility]: isThere });
  }

  return (
    <Fold
      icon="power-plug-outline"
      title={t('facilities.title')}
      summary={summaryOf(
        ...facilities.filter((each) => known[each]).map(nameOf)
      )}
      testID={idOf('facilities')}
    >
      <Text variant="note" tone="secondary">
        {t('facilities.hint')}
      </Text>
      <View>
        {facilities.map((facility) => (
          <YesOrNo
            key={facility}
            label={nameOf(facility)}
            icon={facilityIcons[facility]}
            value={known[facility] ?? null}
            onChange={(isThere) => answer(facility, isThere)}
            testID={idOf(`facility-${facility}`)}
          />
        ))}
      </View>
    </Fold>
  );
}
