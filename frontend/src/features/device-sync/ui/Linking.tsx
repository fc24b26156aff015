import {
  formatLinkCode,
  LINK_CODE_MINUTES,
  type LinkCode,
} from '@camper/domain/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CodeEntry,
  ProblemNotice,
  SecretCode,
  useSyncCommand,
} from '@/entities/sync';
import type { SyncStatus } from '@/logbook/sync';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Sheet } from '@/shared/ui/Sheet';
import { Spinner } from '@/shared/ui/Spinner';
import { showToast } from '@/shared/ui/toast';

export interface LinkingProps {
  status: SyncStatus;
  /** Asked before anything that lets another device read the logbook. */
  mayHandOver: () => Promise<boolean>;
  onCreateLinkCode: () => Promise<LinkCode>;
  onLink: (typedCode: string) => Promise<void>;
}

export function Linking({
  status,
  mayHandOver,
  onCreateLinkCode,
  onLink,
}: LinkingProps) {
  const { t } = useTranslation('sync');
  const creation = useSyncCommand();
  const [code, setCode] = useState<string>();
  const [isEntering, setEntering] = useState(false);

  async function showCode() {
    if (await mayHandOver())
      await creation.run(async () => setCode((await onCreateLinkCode()).code));
  }

  async function link(typedCode: string) {
    await onLink(typedCode);
    setEntering(false);
    showToast(t('link.done'));
  }

  return (
    <View className="gap-1">
      <SectionTitle title={t('link.title')} />
      {status.deviceSync && !status.needsRejoin && (
        <Row
          icon="cellphone-link"
          title={t('link.show')}
          subtitle={t('link.showHint')}
          trailing={creation.isRunning && <Spinner />}
          chevron={!creation.isRunning}
          onPress={showCode}
          testID="device-sync-show-code"
        />
      )}
      <ProblemNotice
        problem={creation.problem}
        testID="device-sync-code-problem"
      />
      <Row
        chevron
        icon="form-textbox-password"
        title={t('link.enter')}
        subtitle={t('link.enterHint')}
        onPress={async () => setEntering(await mayHandOver())}
        testID="device-sync-enter-code"
      />

      <Sheet
        open={!!code}
        onClose={() => setCode(undefined)}
        title={t('link.code')}
        testID="device-sync-code-sheet"
      >
        <View className="gap-4">
          <SecretCode
            code={formatLinkCode(code ?? '')}
            note={t('link.validity', { count: LINK_CODE_MINUTES })}
            testID="device-sync-code"
          />
          <Notice tone="attention" message={t('link.showWarning')} />
        </View>
      </Sheet>
      <Sheet
        open={isEntering}
        onClose={() => setEntering(false)}
        title={t('link.enter')}
        testID="device-sync-link-sheet"
      >
        <View className="gap-4">
          <Notice tone="attention" message={t('link.enterWarning')} />
          <CodeEntry
            digitsOnly
            label={t('link.code')}
            hint={t('link.codeHint')}
            submitLabel={t('link.submit')}
            onSubmit={link}
            testID="device-sync-link"
          />
        </View>
      </Sheet>
    </View>
  );
}
