import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import { PageHeader } from './PageHeader';
import { useAppNavigation } from './useAppNavigation';

interface AbsentPageProps {
  state: 'loading' | 'missing';
}

/** Stands in for a screen whose record is still loading, or is not there. */
export function AbsentPage({ state }: AbsentPageProps) {
  const { t } = useTranslation();
  const { close } = useAppNavigation();
  if (state === 'loading') {
    return (
      <ScreenFrame>
        <StateView kind="loading" />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame header={<PageHeader title={t('missing.header')} />}>
      <StateView
        icon="map-marker-question-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('back'), onPress: close }}
        testID="page-missing"
      />
    </ScreenFrame>
  );
}
