import { billOf } from '@camper/domain/accommodations';
import {
  type ExtraBasis,
  type ExtraKind,
  extraKinds,
  MAX_EXTRAS,
} from '@camper/domain/records';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { BillLines } from '@/entities/accommodation';
import { FormSwitch } from '@/shared/form';
import { Button } from '@/shared/ui/Button';
import { ChoiceSheet } from '@/shared/ui/ChoiceSheet';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';

import { usePriced } from '../model/usePriced';
import { toExtraValues } from '../model/values';
import { ExtraLine } from './ExtraLine';
import { Input } from './Input';
import { type FormProps, idOf, useEditorText } from './parts';
import { Section, summaryOf } from './Section';

const usualBasis: Record<ExtraKind, ExtraBasis> = {
  tourist_tax: 'per_person_night',
  electricity: 'per_unit',
  people: 'per_person_night',
  dog: 'per_night',
  cleaning: 'once',
  booking_fee: 'once',
  season_surcharge: 'per_night',
  discount: 'once',
  other: 'once',
};

export function ExtrasSection({ form }: FormProps) {
  const t = useEditorText();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  const deposit = useWatch({ control, name: 'deposit' });
  const [isChoosing, setChoosing] = useState(false);
  const bill = billOf(usePriced(form));

  return (
    <Section
      form={form}
      holds={['extras', 'deposit']}
      icon="cash-plus"
      title={t('extras.title')}
      summary={summaryOf(
        ...fields.map(({ kind }) => t(`accommodation:extra.${kind}`)),
        deposit && t('extras.deposit')
      )}
      testID={idOf('extras')}
    >
      {fields.map((line, index) => (
        <ExtraLine
          key={line.id}
          form={form}
          index={index}
          initial={line}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_EXTRAS ? (
        <Button
          variant="outline"
          icon="plus"
          label={t('extras.add')}
          onPress={() => setChoosing(true)}
          testID={idOf('add-extra')}
        />
      ) : (
        <Text variant="note" tone="secondary">
          {t('extras.full', { max: MAX_EXTRAS })}
        </Text>
      )}
      <ChoiceSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t('extras.add')}
        options={extraKinds.map((value) => ({
          value,
          label: t(`accommodation:extra.${value}`),
        }))}
        value={undefined}
        onChange={(kind) =>
          append(
            toExtraValues({ kind, basis: usualBasis[kind] }, bill.currency),
            { shouldFocus: false }
          )
        }
        testID={idOf('extra')}
      />
      {bill.lines.some(({ kind }) => kind !== 'price') && (
        <Tile>
          <BillLines bill={bill} testID={idOf('bill')} />
        </Tile>
      )}
      <Input
        form={form}
        name="deposit"
        label={t('extras.deposit')}
        hint={t('extras.depositHint')}
        keyboard="decimal"
        suffix={bill.currency}
      />
      {deposit !== '' && (
        <FormSwitch
          control={control}
          name="depositReturned"
          label={t('extras.depositReturned')}
          testID={idOf('depositReturned')}
        />
      )}
    </Section>
  );
}
