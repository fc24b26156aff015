import type { Expense } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface PaymentRowProps {
  payment: Expense;
  billCurrency: string;
  /** Whether the payment stands under a total that it reduces. */
  isDeducted: boolean;
  onPress?: () => void;
}

export function PaymentRow({
  payment,
  billCurrency,
  isDeducted,
  onPress,
}: PaymentRowProps) {
  const { t } = useTranslation('accommodationDetail');
  const format = useFormat();
  const { date, amount, currency, note, settlesBill } = payment;
  const isForeign = currency !== billCurrency;
  const remark = [
    note,
    isDeducted &&
      isForeign &&
      t(settlesBill ? 'price.settles' : 'price.notConverted'),
  ].filter(Boolean);
  const sign = isDeducted && !isForeign ? '−' : '';
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress}
      testID="accommodation-detail-payment"
      className="min-h-11 flex-row items-center gap-3"
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="detail" tone="good" className="shrink">
            {t('price.paidOn', { day: format.day(date) })}
          </Text>
          {onPress && <Icon name="pencil-outline" size={14} tone="good" />}
        </View>
        {remark.map((line, index) => (
          <Text key={index} variant="small" tone="secondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
      </View>
      <Text variant="detail" tone="good">
        {sign + format.money(amount, currency)}
      </Text>
    </Frame>
  );
}
