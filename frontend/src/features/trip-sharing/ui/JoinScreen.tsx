import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/entities/sync';
import type { Action } from '@/shared/ui/action';
import { Notice } from '@/shared/ui/Notice';
import { ScreenFrame } from '@/shared/ui/ScreenFrame';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';

interface JoinScreenProps {
  header: ReactNode;
  help: Action;
  /** After joining: the trip is on its way, or a sync has ended without it. */
  arrival?: 'fetching' | 'missing';
  /** Offered where joining cannot work yet, for want of a server or an identity. */
  setUp?: { message: string; action: Action };
  onJoin: (typedCode: string) => Promise<void>;
  onCheckAgain: () => void;
}

export function JoinScreen({
  header,
  help,
  arrival,
  setUp,
  onJoin,
  onCheckAgain,
}: JoinScreenProps) {
  const { t } = useTranslation(['share', 'common']);
  if (arrival) {
    return (
      <ScreenFrame header={header} testID="join">
        {arrival === 'fetching' ? (
          <StateView kind="loading" title={t('join.fetching')} />
        ) : (
          <StateView
            icon="cloud-clock-outline"
            title={t('join.missingTitle')}
            message={t('join.missingMessage')}
            action={{ label: t('common:retry'), onPress: onCheckAgain }}
            secondAction={help}
            testID="join-missing"
          />
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame scroll header={header} testID="join">
      {setUp && <Notice tone="attention" {...setUp} testID="join-set-up" />}
      <Text variant="detail" tone="secondary">
        {t('join.introduction')}
      </Text>
      <CodeEntry
        label={t('code.name')}
        hint={t('join.hint')}
        submitLabel={t('join.submit')}
        onSubmit={onJoin}
        testID="join"
      />
      <Notice
        icon="key-outline"
        title={t('guidance.title')}
        message={t('join.guidance')}
      />
    </ScreenFrame>
  );
}
