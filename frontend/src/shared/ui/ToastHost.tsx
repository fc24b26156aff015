import { useEffect } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { sizes } from '@/shared/theme';

import { useTabBarOffset } from './clearance';
import { Text } from './Text';
import { hideToast, useToast } from './toast';

const SHORTEST_MS = 3000;
const MS_PER_LETTER = 60;

export function ToastHost() {
  const { message, count } = useToast();
  const bottom = useTabBarOffset() + sizes.tabBar;
  useEffect(() => hideToast, []);
  if (message === null) return null;
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Snackbar
        key={count}
        visible
        testID="toast"
        duration={Math.max(SHORTEST_MS, message.length * MS_PER_LETTER)}
        onDismiss={hideToast}
        wrapperStyle={{ bottom, paddingBottom: 0, alignItems: 'center' }}
        style={{ maxWidth: '90%' }}
      >
        <Text variant="detail" tone="inverse">
          {message}
        </Text>
      </Snackbar>
    </View>
  );
}
