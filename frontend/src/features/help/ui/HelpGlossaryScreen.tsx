import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Row';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

import type { GlossaryEntry } from '../model/glossary';
import { LargeEntrySheet } from './LargeEntrySheet';

interface HelpGlossaryScreenProps {
  entries: GlossaryEntry[];
  header: ReactNode;
}

const kinds = ['phrase', 'term'] as const;

export function HelpGlossaryScreen({
  entries,
  header,
}: HelpGlossaryScreenProps) {
  const { t } = useTranslation('help');
  const { compare } = useFormat();
  const [kind, setKind] = useState<GlossaryEntry['kind']>('phrase');
  const [shown, setShown] = useState<GlossaryEntry>();
  const listed = entries.filter((entry) => entry.kind === kind);
  // Phrases keep their order, which runs from arriving to leaving.
  if (kind === 'term') listed.sort((a, b) => compare(a.text, b.text));
  return (
    <ScreenFrame scroll testID="help-glossary-screen" header={header}>
      <SegmentedControl
        kind="tabs"
        label={t('glossary.title')}
        options={kinds.map((value) => ({
          value,
          label: t(`glossary.kind.${value}`),
        }))}
        value={kind}
        onChange={setKind}
        testID="help-glossary-kind"
      />
      <Text variant="note" tone="secondary">
        {t('glossary.hint')}
      </Text>
      <View>
        {listed.map((entry) => (
          <View key={entry.id} className="border-t border-divider">
            <Row
              title={entry.text}
              subtitle={entry.meaning}
              trailing={<Icon name="translate" size={20} tone="secondary" />}
              onPress={() => setShown(entry)}
              testID={`help-glossary-${entry.id}`}
            />
          </View>
        ))}
      </View>
      <LargeEntrySheet entry={shown} onClose={() => setShown(undefined)} />
    </ScreenFrame>
  );
}
