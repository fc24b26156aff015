import { extraBases } from '@camper/domain/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FormChoice, FormSwitch } from '@/shared/form';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import type { ExtraValues } from '../model/values';
import { Input } from './Input';
import { HALF, Pair, WIDE_HALF } from './Pair';
import { type FormProps, idOf, useEditorText } from './parts';

interface ExtraLineProps extends FormProps {
  index: number;
  /** The line as it was when it appeared. */
  initial: ExtraValues;
  onRemove: () => void;
}

export function ExtraLine({ form, index, initial, onRemove }: ExtraLineProps) {
  const t = useEditorText();
  const { control } = form;
  const line = `extras.${index}` as const;
  const [basis, usesMeter, currency, people] = useWatch({
    control,
    name: [`${line}.basis`, `${line}.usesMeter`, 'currency', 'people'],
  });
  const [hasLabel, setHasLabel] = useState(
    initial.kind === 'other' || initial.label !== ''
  );
  const name = t(`accommodation:extra.${initial.kind}`);
  const unit =
    initial.kind === 'electricity' ? t('extras.kilowattHours') : undefined;
  const units = { form, keyboard: 'decimal', suffix: unit } as const;

  return (
    <View
      className="gap-3 rounded-card border border-rim px-3 pb-3"
      testID={idOf(line)}
    >
      <View className="-mb-2 -mr-2 flex-row items-center pt-1">
        <Text bold className="flex-1">
          {name}
        </Text>
        {!hasLabel && (
          <IconButton
            icon="pencil-outline"
            tone="secondary"
            label={t('extras.rename', { name })}
            onPress={() => setHasLabel(true)}
            testID={idOf(`${line}.rename`)}
          />
        )}
        <IconButton
          icon="trash-can-outline"
          tone="secondary"
          label={t('extras.remove', { name })}
          onPress={onRemove}
          testID={idOf(`${line}.remove`)}
        />
      </View>
      {hasLabel && (
        <Input form={form} name={`${line}.label`} label={t('extras.label')} />
      )}
      <Pair>
        <Input
          form={form}
          name={`${line}.amount`}
          label={t('extras.amount')}
          keyboard="decimal"
          suffix={currency}
          className={HALF}
        />
        <FormChoice
          control={control}
          name={`${line}.basis`}
          label={t('extras.basis')}
          options={extraBases.map((value) => ({
            value,
            label: t(`accommodation:extraBasis.${value}`),
          }))}
          className={WIDE_HALF}
          testID={idOf(`${line}.basis`)}
        />
      </Pair>
      {basis === 'per_person_night' && (
        <Input
          form={form}
          name={`${line}.people`}
          label={t('extras.people')}
          placeholder={people || '1'}
          keyboard="whole"
        />
      )}
      {basis === 'per_unit' && (
        <>
          <FormSwitch
            control={control}
            name={`${line}.usesMeter`}
            label={t('extras.usesMeter')}
            testID={idOf(`${line}.usesMeter`)}
          />
          {usesMeter ? (
            <Pair>
              <Input
                {...units}
                name={`${line}.meterStart`}
                label={t('extras.meterStart')}
                className={HALF}
              />
              <Input
                {...units}
                name={`${line}.meterEnd`}
                label={t('extras.meterEnd')}
                className={HALF}
              />
            </Pair>
          ) : (
            <Input
              {...units}
              name={`${line}.quantity`}
              label={t('extras.quantity')}
            />
          )}
        </>
      )}
    </View>
  );
}
