import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenGuard } from '@/app-shell';
import { type StackParams, stackRoutes } from '@/shared/navigation/routeTable';
import type { RootParams } from '@/shared/navigation/useAppNavigation';

import { pages } from './pages';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, headerBackButtonMenuEnabled: false }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {(Object.keys(stackRoutes) as (keyof StackParams)[]).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={pages[name]}
          // A link to another record opens a screen of its own, and never swaps the record under a form.
          getId={({ params }) =>
            JSON.stringify({ ...params, section: undefined })
          }
          layout={({ children }) => <ScreenGuard>{children}</ScreenGuard>}
        />
      ))}
    </Stack.Navigator>
  );
}
