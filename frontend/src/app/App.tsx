import { NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banners, Providers, StartUp } from '@/app-shell';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { useNavigationTheme } from '@/shared/theme';

import { linking } from './linking';
import { RootStack } from './RootStack';

export function App() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  return (
    <Providers>
      <StartUp>
        <NavigationContainer
          ref={navigationRef}
          linking={linking}
          theme={theme}
          documentTitle={{ formatter: () => t('appName') }}
        >
          <Banners>
            <RootStack />
          </Banners>
        </NavigationContainer>
      </StartUp>
    </Providers>
  );
}
