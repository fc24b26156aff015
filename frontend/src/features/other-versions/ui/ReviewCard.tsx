import type { Entity, RecordOf } from '@camper/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProblemNotice, useRecordName, useSyncCommand } from '@/entities/sync';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

export interface Decision extends Pick<ButtonProps, 'label' | 'variant'> {
  decide: () => Promise<void>;
  testID: string;
}

interface ReviewCardProps {
  entity: Entity;
  record: RecordOf<Entity>;
  tripTitle?: string;
  explanation: string;
  decisions: readonly Decision[];
  children?: ReactNode;
  testID: string;
}

export function ReviewCard({
  entity,
  record,
  tripTitle,
  explanation,
  decisions,
  children,
  testID,
}: ReviewCardProps) {
  const { t } = useTranslation('sync');
  const nameOf = useRecordName();
  const command = useSyncCommand();
  const kind = t(`entity.${entity === 'trackchunk' ? 'track' : entity}`);
  return (
    <Card testID={testID}>
      <View className="gap-3">
        <View className="gap-0.5">
          <Text variant="heading" heading={2}>
            {nameOf(entity, record)}
          </Text>
          <Text variant="note" tone="secondary">
            {[kind, entity !== 'trip' && tripTitle].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Text variant="detail">{explanation}</Text>
        {children}
        <ProblemNotice problem={command.problem} testID={`${testID}-problem`} />
        <View className="gap-2">
          {decisions.map(({ decide, ...button }) => (
            <Button
              key={button.testID}
              compact
              {...button}
              onPress={() => void command.run(decide)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
