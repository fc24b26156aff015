import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shadow } from '@/shared/theme';
import { Confirmation } from '@/shared/ui/Confirmation';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { mapSettings, useStreetMap } from './streetMap';

interface StreetMapSwitchProps {
  testID: string;
}

/** The first time, it says what the tile server will see before anything is asked of it. */
export function StreetMapSwitch({ testID }: StreetMapSwitchProps) {
  const { t } = useTranslation('map');
  const { isOn, isAccepted, switchTo } = useStreetMap();
  const [isAsking, setAsking] = useState(false);
  const tone = isOn ? 'selected' : 'main';
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-2 right-16 top-2 flex-row"
    >
      <Touchable
        role="switch"
        aria-checked={isOn}
        onPress={() => (isAccepted ? switchTo(!isOn) : setAsking(true))}
        testID={testID}
        className={`min-h-11 shrink flex-row items-center gap-1.5 rounded-full border border-rim px-3 ${isOn ? 'bg-selected' : 'bg-raised'}`}
        style={shadow}
      >
        <Icon name={isOn ? 'check' : 'map-outline'} size={18} tone={tone} />
        <Text variant="note" bold tone={tone} className="shrink">
          {t('streetMap')}
        </Text>
      </Touchable>
      <Confirmation
        open={isAsking}
        title={t('disclosure.title')}
        message={t('disclosure.message', { host: mapSettings.tileHost })}
        actions={[
          {
            label: t('disclosure.accept'),
            onPress() {
              setAsking(false);
              switchTo(true);
            },
          },
        ]}
        onClose={() => setAsking(false)}
        testID={`${testID}-disclosure`}
      />
    </View>
  );
}
