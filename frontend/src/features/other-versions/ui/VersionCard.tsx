import { useTranslation } from 'react-i18next';

import type { VersionToReview } from '@/logbook/sync';
import { Text } from '@/shared/ui/Text';

import { differencesOf, filledFieldsOf } from '../model/differences';
import { type Decision, ReviewCard } from './ReviewCard';
import { VersionFields } from './VersionFields';

export interface VersionDecisions {
  onRestore: (id: string) => Promise<void>;
  onDismiss: (id: string) => Promise<void>;
}

interface VersionCardProps extends VersionDecisions {
  review: VersionToReview;
}

export function VersionCard({
  review,
  onRestore,
  onDismiss,
}: VersionCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const {
    id,
    entity,
    version,
    current = version,
    tripTitle,
    canRestore,
  } = review;
  const { fields, hasMore } = differencesOf(current, version);
  const card = {
    entity,
    record: current,
    tripTitle,
    testID: 'other-versions-version',
  };
  const dismiss = {
    decide: () => onDismiss(id),
    testID: 'other-versions-keep',
  };

  if (fields.length === 0 && !hasMore) {
    return (
      <ReviewCard
        {...card}
        explanation={t('versions.arrived')}
        decisions={[{ ...dismiss, label: t('common:done') }]}
      >
        <VersionFields
          version={current}
          fields={filledFieldsOf(current)}
          testID="other-versions-current"
        />
      </ReviewCard>
    );
  }

  const decisions: Decision[] = [{ ...dismiss, label: t('versions.keep') }];
  if (canRestore)
    decisions.push({
      label: t('versions.restore'),
      variant: 'outline',
      decide: () => onRestore(id),
      testID: 'other-versions-restore',
    });
  return (
    <ReviewCard
      {...card}
      explanation={t('versions.conflict')}
      decisions={decisions}
    >
      <VersionFields
        title={t('versions.current')}
        version={current}
        fields={fields}
        testID="other-versions-current"
      />
      <VersionFields
        title={t('versions.other')}
        version={version}
        fields={fields}
        testID="other-versions-other"
      />
      {hasMore && (
        <Text variant="note" tone="secondary">
          {t('versions.more')}
        </Text>
      )}
    </ReviewCard>
  );
}
