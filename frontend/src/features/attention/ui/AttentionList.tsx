import type { OpenMatter } from '@camper/domain/accommodations';
import { type Day, daysBetween, yearOf } from '@camper/domain/days';
import type { Accommodation } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Button } from '@/shared/ui/Button';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

const icons: Record<OpenMatter['kind'], IconName> = {
  free_cancellation: 'calendar-clock-outline',
  balance_due: 'cash-clock',
  unconfirmed: 'email-fast-outline',
};

interface AttentionListProps {
  matters: OpenMatter[];
  today: Day;
  onOpen: (accommodation: Accommodation) => void;
}

export function AttentionList({ matters, today, onOpen }: AttentionListProps) {
  const { t } = useTranslation('accommodationDetail');
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = Math.min(matters.length - shown, SHOWN_PER_TAP);
  if (matters.length === 0) return null;

  function sentenceOf({ kind, day: deadline }: OpenMatter) {
    const day = format.day(deadline, {
      year: yearOf(deadline) !== yearOf(today),
    });
    const daysLeft = daysBetween(today, deadline);
    if (kind === 'unconfirmed') return t('attention.unconfirmed', { day });
    if (daysLeft < 0) return t('attention.balance_due.overdue', { day });
    if (daysLeft > 1) return t(`attention.${kind}.later`, { day });
    return t(`attention.${kind}.${daysLeft ? 'tomorrow' : 'today'}`);
  }

  return (
    <View testID="dashboard-attention">
      <SectionTitle title={t('attention.title')} />
      {matters.slice(0, shown).map((matter) => {
        const { kind, accommodation, stillToPay } = matter;
        const amount =
          stillToPay && format.money(stillToPay, accommodation.currency);
        return (
          <Row
            key={`${kind} ${accommodation.id}`}
            chevron
            leading={<IconTile icon={icons[kind]} size={44} tone="attention" />}
            title={accommodation.name}
            subtitle={[sentenceOf(matter), amount]
              .filter(Boolean)
              .join('\u00a0· ')}
            onPress={() => onOpen(accommodation)}
            testID="dashboard-attention-row"
          />
        );
      })}
      {count > 0 && (
        <Button
          compact
          variant="link"
          label={t('attention.showAll', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </View>
  );
}
