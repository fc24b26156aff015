import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  type Language,
  languageCodes,
  languages,
  useFormat,
} from '@/shared/i18n';
import { sizes } from '@/shared/theme';
import { fittingFontSize } from '@/shared/ui/fitText';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { type GlossaryEntry, translationOf } from '../model/glossary';

interface LargeEntrySheetProps {
  entry: GlossaryEntry | undefined;
  onClose: () => void;
}

const LARGEST_SIZE = 44;
const options = languages.map(({ code, name }) => ({
  value: code,
  label: name,
}));

/** A phrase or term in the other person's language, to hold across a desk. */
export function LargeEntrySheet({ entry, onClose }: LargeEntrySheetProps) {
  const { t } = useTranslation('help');
  const { language: own } = useFormat();
  const [language, setLanguage] = useState<Language>(
    own === 'en' ? languageCodes[0] : 'en'
  );
  const { width } = useWindowDimensions();
  if (!entry) return null;

  const text = translationOf(entry.id, language);
  const room = Math.min(width, sizes.column) - 2 * sizes.pageMargin;
  const fontSize = Math.min(
    ...text.split(' ').map((word) => fittingFontSize(word, room, LARGEST_SIZE))
  );
  // Screen readers pronounce by `lang` on the web, and by `accessibilityLanguage` on iOS.
  const pronunciation = { lang: language, accessibilityLanguage: language };
  return (
    <Sheet
      open
      tall
      title={t('glossary.showLarge')}
      onClose={onClose}
      testID="help-large-sheet"
      footer={
        <SegmentedControl
          label={t('glossary.language')}
          options={options}
          value={language}
          onChange={setLanguage}
          testID="help-large-language"
        />
      }
    >
      <View className="gap-6 py-4">
        <Text
          bold
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
          testID="help-large-text"
          {...pronunciation}
        >
          {text}
        </Text>
        <View className="gap-1">
          {language !== own && (
            <Text tone="secondary" bold>
              {entry.text}
            </Text>
          )}
          {entry.meaning ? <Text tone="secondary">{entry.meaning}</Text> : null}
        </View>
      </View>
    </Sheet>
  );
}
