import { CommonActions, StackActions } from '@react-navigation/native';

import { navigationRef } from '@/shared/navigation/navigationRef';
import { type RouteName, tabRoutes } from '@/shared/navigation/routeTable';

import { type StackEntry, type Way, wayTo, wayToScreen } from './wayTo';

const stack = () =>
  (navigationRef.getRootState()?.routes ?? []) as StackEntry[];

function follow({ close, open }: Way): void {
  if (close > 0) navigationRef.dispatch(StackActions.pop(close));
  if (!open) return;
  navigationRef.dispatch(
    open.name in tabRoutes
      ? CommonActions.navigate('Tabs', { screen: open.name }, { pop: true })
      : StackActions.push(open.name, open.params)
  );
}

export const helpNavigation = {
  openCentre: () => follow(wayTo(stack(), { name: 'HelpCentre' })),
  openGlossary: () => follow(wayTo(stack(), { name: 'HelpGlossary' })),
  openArticle: (articleId: string) =>
    follow(wayTo(stack(), { name: 'HelpArticle', params: { articleId } })),
  openScreen: (screen: RouteName, currentTripId: string | undefined) =>
    follow(wayToScreen(stack(), screen, currentTripId)),
};
