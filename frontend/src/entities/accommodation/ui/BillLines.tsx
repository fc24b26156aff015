import type { Bill, BillLine } from '@camper/domain/accommodations';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { partID } from '@/shared/ui/choice';
import { ValueRow } from '@/shared/ui/ValueRow';

interface BillLinesProps {
  bill: Bill;
  /** The total's row gets `-total` appended. */
  testID?: string;
}

export function BillLines({ bill, testID }: BillLinesProps) {
  const { t } = useTranslation('accommodation');
  const format = useFormat();
  const money = (amount: number) => format.money(amount, bill.currency);

  function working({ basis, kind, people, ...line }: BillLine) {
    const rate = money(line.rate);
    const count = bill.nights;
    const units = format.number(line.units, 3);
    switch (basis) {
      case 'once':
        return undefined;
      case 'per_night':
        return t('bill.perNight', { rate, count });
      case 'per_person_night':
        return t('bill.perNight', {
          rate: `${rate} × ${t('people', { count: people })}`,
          count,
        });
      case 'per_unit':
        return kind === 'electricity'
          ? t('bill.kilowattHours', { units, rate })
          : `${units} × ${rate}`;
    }
  }

  function labelOf(line: BillLine): string {
    if (line.kind === 'price') return working(line) ?? t('bill.price');
    const name = line.label || t(`extra.${line.kind}`);
    // A line break never parts a number from its unit.
    const sum = working(line)?.replace(/(\d) /g, '$1\u00a0');
    return sum ? `${name}\u00a0· ${sum}` : name;
  }

  return (
    <View testID={testID} className="gap-0.5">
      {bill.lines.map((line, index) => (
        <ValueRow
          key={index}
          label={labelOf(line)}
          value={money(line.amount)}
        />
      ))}
      {bill.total !== undefined && (
        <ValueRow
          bold
          label={t('bill.total')}
          value={bill.isFree ? t('free') : money(bill.total)}
          testID={partID(testID, 'total')}
        />
      )}
    </View>
  );
}
