import {
  CommonActions,
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { dequal } from 'dequal';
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
      /** Points the open screens of a record that has a new id at that one. */
      redirect<Name extends keyof StackParams>(
        name: Name,
        from: Partial<StackParams[Name]>,
        to: StackParams[Name] & object
      ) {
        for (const { key, name: each, params } of navigation.getState()
          .routes) {
          if (each === name && dequal({ ...params, ...from }, params)) {
            navigation.dispatch({
              ...CommonActions.setParams(to),
              source: key,
            });
          }
        }
      },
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
