import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import { Tile } from '@/shared/ui/Tile';
import { showToast } from '@/shared/ui/toast';

// Below this, a code in the larger type would break across lines.
const NARROW_SCREEN = 360;

interface SecretCodeProps {
  code: string;
  note: string;
  testID: string;
}

export function SecretCode({ code, note, testID }: SecretCodeProps) {
  const { t } = useTranslation(['common', 'sync']);
  const { width } = useWindowDimensions();
  async function copy() {
    const isCopied = await setStringAsync(code).catch(() => false);
    showToast(isCopied ? t('copied') : t('sync:notCopied'));
  }
  return (
    <Tile className="gap-3">
      <Text
        selectable
        variant={width < NARROW_SCREEN ? 'heading' : 'title'}
        className="pt-2 text-center"
        testID={testID}
      >
        {code}
      </Text>
      <Text variant="note" tone="secondary" className="text-center">
        {note}
      </Text>
      <Button
        compact
        variant="outline"
        icon="content-copy"
        label={t('copy')}
        onPress={copy}
        testID={`${testID}-copy`}
      />
    </Tile>
  );
}
