import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StackScreen } from '../components/base/Screen';
import { ErrorBoundary } from '../components/state/ErrorBoundary';
import { colors } from '../theme/tokens';
import type { ScreenName, StackParams, TabParams } from '../types/routes';
import { AccessGate } from './AccessGate';
import { linking } from './linking';
import { STACK_ROUTES, TAB_ROUTES } from './screenRoutes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: (): string => 'Fragrant Path' };

function renderErrorFrame(message: ReactElement): ReactElement {
  return <StackScreen title="Error">{message}</StackScreen>;
}

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.entries(TAB_ROUTES).map(([name, { getComponent }]) => (
        <Tabs.Screen key={name} name={name as keyof TabParams} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) => (
          <ErrorBoundary renderFrame={renderErrorFrame}>
            <AccessGate route={route}>{children}</AccessGate>
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_ROUTES).map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name as ScreenName} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
