import type { Accommodation } from '@camper/domain/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccommodationRow } from '@/entities/accommodation';
import { Button } from '@/shared/ui/Button';

import { Section } from './Section';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 20;

interface VisitsSectionProps {
  visits: readonly Accommodation[];
  onOpen: (visit: Accommodation) => void;
}

export function VisitsSection({ visits, onOpen }: VisitsSectionProps) {
  const { t } = useTranslation('accommodationDetail');
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const count = Math.min(visits.length - shown, SHOWN_PER_TAP);
  if (visits.length === 0) return null;

  return (
    <Section title={t('visits.title')} testID="accommodation-detail-visits">
      {visits.slice(0, shown).map((visit) => (
        <AccommodationRow
          key={visit.id}
          accommodation={visit}
          withKind={false}
          withYear
          onPress={onOpen}
          testID="accommodation-detail-visit"
        />
      ))}
      {count > 0 && (
        <Button
          variant="link"
          label={t('visits.showAll', { count })}
          onPress={() => setShown(shown + count)}
        />
      )}
    </Section>
  );
}
