import { billOf } from '@camper/domain/accommodations';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';

import { usePriced } from '../model/usePriced';
import { type FormProps, idOf, useEditorText } from './parts';

export function RunningTotal({ form }: FormProps) {
  const t = useEditorText();
  const format = useFormat();
  const {
    total,
    isFree,
    lines,
    nights: count,
    currency,
  } = billOf(usePriced(form));
  const money = (amount: number) => format.money(amount, currency);

  function working() {
    if (lines.some(({ kind }) => kind !== 'price'))
      return t('price.withExtras', { count });
    return lines[0]?.basis === 'per_night'
      ? t('price.nightsTimes', { count, rate: money(lines[0].rate) })
      : t('accommodation:nights', { count });
  }

  const known = total === undefined ? t('accommodation:noPrice') : money(total);
  return (
    <View aria-live="polite">
      <Text
        variant="heading"
        tone={total === undefined ? 'secondary' : 'main'}
        testID={idOf('total')}
      >
        {isFree ? t('accommodation:free') : known}
      </Text>
      <Text variant="small" tone="secondary" testID={idOf('working')}>
        {working()}
      </Text>
    </View>
  );
}
