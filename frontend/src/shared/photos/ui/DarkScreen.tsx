import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/shared/ui/IconButton';
import { Overlay } from '@/shared/ui/Overlay';
import { Text } from '@/shared/ui/Text';

interface DarkScreenProps {
  title: string;
  onClose: () => void;
  action?: ReactNode;
  children: ReactNode;
  testID: string;
}

/** The black full screen that the viewer and the camera share. */
export function DarkScreen(props: DarkScreenProps) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <StatusBar style="light" />
      <Content {...props} />
    </Overlay>
  );
}

// Apart, so that it reads the insets that hold inside the overlay.
function Content({
  title,
  onClose,
  action,
  children,
  testID,
}: DarkScreenProps) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      className="flex-1 bg-black"
      style={{
        paddingTop: top,
        paddingBottom: bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton
          icon="close"
          tone="photoLight"
          label={t('close')}
          onPress={onClose}
          testID={`${testID}-close`}
        />
        <Text
          bold
          tone="photoLight"
          heading={2}
          aria-live="polite"
          className="flex-1 text-center"
          testID={`${testID}-title`}
        >
          {title}
        </Text>
        <View className="w-11">{action}</View>
      </View>
      {children}
    </View>
  );
}
