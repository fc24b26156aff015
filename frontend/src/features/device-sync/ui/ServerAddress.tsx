import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProblemMessage, useSyncCommand } from '@/entities/sync';
import type { SyncStatus } from '@/logbook/sync';
import { readServerAddress } from '@/shared/api/serverAddress';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { SectionTitle } from '@/shared/ui/SectionTitle';
import { Sheet } from '@/shared/ui/Sheet';
import { TextField } from '@/shared/ui/TextField';

export interface ServerAddressProps {
  status: SyncStatus;
  mayHandOver: () => Promise<boolean>;
  /** `undefined` goes back to the app's own address. It rejects where no server answers. */
  onServerChange: (url: string | undefined) => Promise<void>;
}

export function ServerAddress({
  status: { serverUrl },
  mayHandOver,
  onServerChange,
}: ServerAddressProps) {
  const { t } = useTranslation(['sync', 'common']);
  const command = useSyncCommand();
  const problem = useProblemMessage(command.problem);
  const [typed, setTyped] = useState<string>();
  const [isMalformed, setMalformed] = useState(false);
  const url = readServerAddress(typed ?? '');

  function show(text: string | undefined) {
    setTyped(text);
    setMalformed(false);
    command.clearProblem();
  }

  function save() {
    if (typed?.trim() && !url) return setMalformed(true);
    void command.run(async () => {
      await onServerChange(url);
      setTyped(undefined);
    });
  }

  return (
    <View className="gap-1">
      <SectionTitle title={t('server.title')} />
      <Row
        chevron
        icon="server-outline"
        title={t('server.address')}
        subtitle={serverUrl ?? t('server.none')}
        onPress={async () => (await mayHandOver()) && show(serverUrl ?? '')}
        testID="device-sync-server"
      />
      <Sheet
        open={typed !== undefined}
        onClose={() => show(undefined)}
        title={t('server.title')}
        testID="device-sync-server-sheet"
      >
        <View className="gap-4">
          <TextField
            label={t('server.address')}
            hint={t('server.hint')}
            error={isMalformed ? t('server.malformed') : problem}
            value={typed ?? ''}
            onChangeText={show}
            onSubmitEditing={save}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            testID="device-sync-server-address"
          />
          {url?.startsWith('http:') && (
            <Notice tone="attention" message={t('server.unencrypted')} />
          )}
          <Notice message={t('server.consequence')} />
          <Button
            label={t('common:save')}
            busy={command.isRunning}
            onPress={save}
            testID="device-sync-server-save"
          />
        </View>
      </Sheet>
    </View>
  );
}
