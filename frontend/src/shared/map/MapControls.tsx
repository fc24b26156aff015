import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shadow } from '@/shared/theme';
import { IconButton } from '@/shared/ui/IconButton';

import type { ToPage } from './messages';

interface MapControlsProps {
  hasContent: boolean;
  send: (message: ToPage) => void;
  testID: string;
}

export function MapControls({ hasContent, send, testID }: MapControlsProps) {
  const { t } = useTranslation('map');
  return (
    <View
      className="absolute right-2 top-2 rounded-control border border-rim bg-raised"
      style={shadow}
    >
      <IconButton
        icon="plus"
        label={t('zoomIn')}
        onPress={() => send({ type: 'zoom', by: 1 })}
        testID={`${testID}-zoom-in`}
      />
      <IconButton
        icon="minus"
        label={t('zoomOut')}
        onPress={() => send({ type: 'zoom', by: -1 })}
        testID={`${testID}-zoom-out`}
      />
      {hasContent && (
        <IconButton
          icon="fit-to-screen-outline"
          label={t('showAll')}
          onPress={() => send({ type: 'showAll' })}
          testID={`${testID}-show-all`}
        />
      )}
    </View>
  );
}
