import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { SettingsScreen } from '@/features/settings';
import { languagePreference, unitsPreference, useFormat } from '@/shared/i18n';
import { PageHeader } from '@/shared/navigation/PageHeader';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';

import { AdSettings } from './AdSettings';
import { LockSettings } from './LockSettings';
import { ReminderSettings } from './ReminderSettings';
import { SyncSettings } from './SyncSettings';

export function SettingsPage() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <SettingsScreen
      header={<PageHeader title={t('settings')} />}
      language={useFormat().language}
      units={unitsPreference.useValue()}
      version={Constants.expoConfig?.version ?? ''}
      onLanguageChange={languagePreference.set}
      onUnitsChange={unitsPreference.set}
      onOpenHelp={() => navigate('HelpCentre')}
    >
      <SyncSettings />
      <ReminderSettings />
      <LockSettings />
      <AdSettings />
    </SettingsScreen>
  );
}
