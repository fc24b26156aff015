import {
  balanceOf,
  billOf,
  isCancelled,
  needsTotalPrice,
} from '@camper/domain/accommodations';
import type { Accommodation, Expense } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BillLines } from '@/entities/accommodation';
import { useFormat } from '@/shared/i18n';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';
import { ValueRow } from '@/shared/ui/ValueRow';

import { PaymentRow } from './PaymentRow';
import { Section } from './Section';

export interface PriceActions {
  recordPayment(): void;
  editPayment(payment: Expense): void;
  setDepositReturned(returned: boolean): void;
}

interface PriceSectionProps {
  accommodation: Accommodation;
  payments: readonly Expense[];
  /** Absent in a trip that is read-only. */
  actions?: PriceActions;
}

export function PriceSection({
  accommodation,
  payments,
  actions,
}: PriceSectionProps) {
  const { t } = useTranslation(['accommodationDetail', 'accommodation']);
  const format = useFormat();
  const { currency, deposit, depositReturned = false } = accommodation;
  const money = (amount: number) => format.money(amount, currency);
  const bill = billOf(accommodation);
  const { state, stillToPay, overpaid } = balanceOf(accommodation, payments);
  const cancelled = isCancelled(accommodation);
  const hasPrice = bill.total !== undefined;
  const recordLabel = t('price.recordPayment');

  return (
    <Section
      title={t('price.title')}
      trailing={
        state === 'paid' && (
          <Badge
            label={t('accommodation:paid')}
            tone="good"
            testID="accommodation-detail-paid"
          />
        )
      }
      testID="accommodation-detail-price"
    >
      <BillLines bill={bill} testID="accommodation-detail-bill" />
      {(cancelled || !hasPrice) && (
        <Text variant="detail" tone="secondary">
          {t(cancelled ? 'price.cancelled' : 'price.none')}
        </Text>
      )}
      {needsTotalPrice(accommodation) && (
        <Notice message={t('accommodation:bill.useTotalPrice')} />
      )}
      <View>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            billCurrency={currency}
            isDeducted={hasPrice && !cancelled}
            onPress={actions && (() => actions.editPayment(payment))}
          />
        ))}
      </View>
      {state === 'part_paid' && (
        <ValueRow
          bold
          label={t('accommodation:stillToPay')}
          value={money(stillToPay)}
          testID="accommodation-detail-still-to-pay"
        />
      )}
      {overpaid > 0 && (
        <ValueRow
          tone="secondary"
          label={t('price.overpaid')}
          value={money(overpaid)}
        />
      )}
      {actions && (
        <Button
          label={
            stillToPay ? `${recordLabel} · ${money(stillToPay)}` : recordLabel
          }
          variant={stillToPay ? 'primary' : 'outline'}
          onPress={actions.recordPayment}
          className="mt-1"
          testID="accommodation-detail-record-payment"
        />
      )}
      {deposit !== undefined && (
        <Tile className="mt-2" testID="accommodation-detail-deposit">
          <ValueRow
            tone={depositReturned ? 'secondary' : 'main'}
            label={t(
              !actions && depositReturned
                ? 'price.depositReturned'
                : 'price.deposit'
            )}
            value={money(deposit)}
          />
          {actions && (
            <SwitchRow
              label={t('price.depositReturned')}
              hint={t('price.depositHeld')}
              value={depositReturned}
              onChange={actions.setDepositReturned}
              testID="accommodation-detail-deposit-returned"
            />
          )}
        </Tile>
      )}
    </Section>
  );
}
