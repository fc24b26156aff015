import type { Version } from '@camper/domain/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';

import type { Field } from '../model/differences';
import { useFieldText } from '../model/useFieldText';

interface VersionFieldsProps {
  title?: string;
  version: Version;
  fields: readonly Field[];
  testID: string;
}

export function VersionFields({
  title,
  version,
  fields,
  testID,
}: VersionFieldsProps) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const textOf = useFieldText();
  return (
    <Tile className="gap-2" testID={testID}>
      <View>
        {title ? (
          <Text variant="detail" bold>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone="secondary">
          {t('versions.savedAt', { time: format.instant(version.updatedAt) })}
        </Text>
      </View>
      {fields.map((field) => (
        <View key={field}>
          <Text variant="small" tone="secondary" bold>
            {t(`field.${field === 'note' ? 'notes' : field}`)}
          </Text>
          <Text selectable variant="detail">
            {textOf(version, field)}
          </Text>
        </View>
      ))}
    </Tile>
  );
}
