import { useTranslation } from 'react-i18next';

import type { RemovedWork } from '@/logbook/sync';

import { filledFieldsOf } from '../model/differences';
import { ReviewCard } from './ReviewCard';
import { VersionFields } from './VersionFields';

export interface RemovedWorkDecisions {
  onSaveAgain: (id: string) => Promise<void>;
  onDiscard: (id: string) => Promise<void>;
}

interface RemovedWorkCardProps extends RemovedWorkDecisions {
  work: RemovedWork;
}

export function RemovedWorkCard({
  work,
  onSaveAgain,
  onDiscard,
}: RemovedWorkCardProps) {
  const { t } = useTranslation('sync');
  const { id, entity, subject, trip, recordCount } = work;
  const record = subject ?? trip;
  if (!record) return null;
  return (
    <ReviewCard
      entity={entity}
      record={record}
      tripTitle={trip?.title}
      explanation={
        subject
          ? t('removed.record')
          : t('removed.trip', { count: recordCount })
      }
      decisions={[
        {
          label: t('removed.save'),
          decide: () => onSaveAgain(id),
          testID: 'other-versions-save-again',
        },
        {
          label: t('removed.discard'),
          variant: 'danger',
          decide: () => onDiscard(id),
          testID: 'other-versions-discard',
        },
      ]}
      testID="other-versions-removed"
    >
      {subject && (
        <VersionFields
          version={subject}
          fields={filledFieldsOf(subject)}
          testID="other-versions-removed-fields"
        />
      )}
    </ReviewCard>
  );
}
