import type { Entity } from '@camper/domain/records';
import { stageEnds } from '@camper/domain/stages';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n';

interface Nameable {
  id: string;
  title?: string;
  name?: string;
  caption?: string;
  fromName?: string;
  toName?: string;
  date?: string;
  amount?: number;
  currency?: string;
}

/** What the user would recognise a record by; failing that, its kind. */
export function useRecordName(): (entity: Entity, record: Nameable) => string {
  const { t } = useTranslation('sync');
  const format = useFormat();
  return (
    entity,
    { title, name, caption, fromName, toName, date, amount, currency }
  ) =>
    title ||
    name ||
    caption ||
    stageEnds({ fromName, toName }) ||
    (amount && currency && format.money(amount, currency)) ||
    (date && format.day(date)) ||
    t(`entity.${entity === 'trackchunk' ? 'track' : entity}`);
}
