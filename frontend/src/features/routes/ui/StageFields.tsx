import { MAX_STAGE_KM, stageSchema } from '@camper/domain/records';
import { compareStages, stageEnds } from '@camper/domain/stages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Notice } from '@/shared/ui/Notice';
import { TextField } from '@/shared/ui/TextField';

import { type Destination, NEW, NO_STAGE } from '../model/useDestination';

const ENDS = [
  { name: 'fromName', part: 'from' },
  { name: 'toName', part: 'to' },
] as const;

interface StageFieldsProps {
  destination: Destination;
  testID: string;
}

export function StageFields({ destination, testID }: StageFieldsProps) {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const { stages, stage, replacesTrack, change } = destination;

  if (destination.isTooLong) {
    const limit = format.distance(MAX_STAGE_KM);
    return (
      <Notice
        message={t('destination.tooLong', { limit })}
        testID={`${testID}-too-long`}
      />
    );
  }

  const existing = [...stages].sort(compareStages).map((one) => {
    const [ends, day] = [stageEnds(one), format.day(one.date)];
    return {
      value: one.id,
      label: ends || day,
      subtitle: ends ? day : undefined,
      icon: 'road-variant' as const,
    };
  });
  return (
    <>
      <ChoiceField
        label={t('destination.stage')}
        hint={replacesTrack ? t('destination.replacesTrack') : undefined}
        options={[
          { value: NEW, label: t('destination.newStage'), icon: 'plus' },
          ...existing,
          { value: NO_STAGE, label: t('destination.noStage'), icon: 'minus' },
        ]}
        value={stage}
        onChange={(chosen) => change({ stage: chosen })}
        testID={`${testID}-stage`}
      />
      {stage === NEW && (
        <View className="flex-row gap-2">
          {ENDS.map(({ name, part }) => (
            <TextField
              key={name}
              label={t(`destination.${part}`)}
              value={destination[name]}
              onChangeText={(typed) => change({ [name]: typed })}
              maxLength={stageSchema.shape[name].unwrap().maxLength!}
              className="flex-1"
              testID={`${testID}-${part}`}
            />
          ))}
        </View>
      )}
    </>
  );
}
