import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, languages, type Units } from '@/shared/i18n';
import { ChipGroup } from '@/shared/ui/ChipGroup';
import { Divider } from '@/shared/ui/Divider';
import { FieldFrame } from '@/shared/ui/FieldFrame';
import { Row } from '@/shared/ui/Row';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { Text } from '@/shared/ui/Text';

interface SettingsScreenProps {
  header: ReactNode;
  language: Language;
  units: Units;
  version: string;
  /** The settings of other features. */
  children: ReactNode;
  onLanguageChange: (language: Language) => void;
  onUnitsChange: (units: Units) => void;
  onOpenHelp: () => void;
}

export function SettingsScreen(props: SettingsScreenProps) {
  const { t } = useTranslation('settings');
  return (
    <ScreenFrame scroll header={props.header} testID="settings">
      <FieldFrame label={t('language')}>
        <ChipGroup
          label={t('language')}
          options={languages.map(({ code, name }) => ({
            value: code,
            label: name,
          }))}
          value={props.language}
          onChange={props.onLanguageChange}
          testID="settings-language"
        />
      </FieldFrame>
      <FieldFrame label={t('units')}>
        <SegmentedControl<Units>
          label={t('units')}
          options={[
            { value: 'metric', label: t('metric') },
            { value: 'imperial', label: t('imperial') },
          ]}
          value={props.units}
          onChange={props.onUnitsChange}
          testID="settings-units"
        />
      </FieldFrame>
      <Row
        chevron
        icon="help-circle-outline"
        title={t('helpAndFaq')}
        onPress={props.onOpenHelp}
        testID="settings-help"
      />
      {props.children}
      <Divider />
      <Text variant="note" tone="secondary">
        {t('privacy')}
      </Text>
      <Text variant="note" tone="secondary" testID="settings-version">
        {t('version', { version: props.version })}
      </Text>
    </ScreenFrame>
  );
}
