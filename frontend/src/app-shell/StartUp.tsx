import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { takeStorageBack, useIsOpenElsewhere } from '@/shared/storage/soleUse';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';

import { useStartUp } from './useStartUp';

interface StartUpProps {
  children: ReactNode;
}

/** Shows the app once its logbook is open, or says why it cannot be. */
export function StartUp({ children }: StartUpProps) {
  const { t } = useTranslation();
  const isOpenElsewhere = useIsOpenElsewhere();
  const { state, retry } = useStartUp(!isOpenElsewhere);

  if (isOpenElsewhere) {
    return (
      <ScreenFrame>
        <StateView
          icon="tab"
          title={t('otherTab.title')}
          message={t('otherTab.message')}
          action={{ label: t('otherTab.useHere'), onPress: takeStorageBack }}
        />
      </ScreenFrame>
    );
  }
  if (state === 'starting') return null;
  if (state === 'ready') return children;
  return (
    <ScreenFrame>
      <StateView
        kind="error"
        title={t('startUp.title')}
        message={t(`startUp.${state}`)}
        action={{ label: t('retry'), onPress: retry }}
      />
    </ScreenFrame>
  );
}
