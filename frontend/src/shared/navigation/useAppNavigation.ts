import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import type { StackParams, TabParams } from './routeTable';

export type RootParams = StackParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export function useAppNavigation() {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams>>();
  return useMemo(() => {
    const openTab = (screen: keyof TabParams) =>
      navigation.navigate('Tabs', { screen }, { pop: true });
    return {
      navigate: navigation.navigate,
      push: navigation.push,
      replace: navigation.replace,
      popTo: navigation.popTo,
      setParams: navigation.setParams,
      openTab,
      close: () => navigation.goBack(),
      openHelp: (articleId: string) =>
        navigation.push('HelpArticle', { articleId }),
    };
  }, [navigation]);
}

export function useParams<Name extends keyof StackParams>(): NonNullable<
  StackParams[Name]
> {
  const { params } = useRoute<RouteProp<StackParams, Name>>();
  return (params ?? {}) as NonNullable<StackParams[Name]>;
}
