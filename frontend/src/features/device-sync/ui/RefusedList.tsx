import type { RefusalCause } from '@camper/domain/sync';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordName } from '@/entities/sync';
import type { RefusedRecord } from '@/logbook/sync';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Text } from '@/shared/ui/Text';

// A full server refuses everything, and the status gives the count.
const MAX_LISTED = 20;

const explainedAs = {
  unknownEntity: 'refused.invalid',
  invalid: 'refused.invalid',
  idTaken: 'refused.invalid',
  tooLarge: 'problem.tooLarge',
  forbidden: 'problem.notAllowed',
  storageFull: 'problem.storageFull',
} as const satisfies Record<RefusalCause, string>;

export interface RefusedListProps {
  refused: readonly RefusedRecord[];
}

export function RefusedList({ refused }: RefusedListProps) {
  const { t } = useTranslation('sync');
  const nameOf = useRecordName();
  if (refused.length === 0) return null;
  return (
    <View className="gap-1" testID="device-sync-refused">
      <SectionTitle title={t('refused.title')} />
      <Text variant="note" tone="secondary">
        {t('refused.explanation')}
      </Text>
      {refused
        .slice(0, MAX_LISTED)
        .map(({ id, entity, record, tripTitle, cause }) => (
          <Row
            key={id}
            icon={record ? 'cloud-alert-outline' : 'lock-outline'}
            title={[
              ...new Set([
                entity && record && nameOf(entity, record),
                tripTitle,
              ]),
            ]
              .filter(Boolean)
              .join(' · ')}
            subtitle={t(explainedAs[cause])}
          />
        ))}
    </View>
  );
}
