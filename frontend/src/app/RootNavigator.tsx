import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StackScreen } from '../components/base/Screen';
import { ErrorBoundary } from '../components/state/ErrorBoundary';
import { HomeScreen } from '../screens/home/HomeScreen';
import { colors } from '../theme/tokens';
import type { ScreenName, StackParams, TabParams } from '../types/routes';
import { DeferredScreen } from './DeferredScreen';
import { linking, STACK_PATHS, TAB_PATHS } from './linking';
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
      {Object.keys(TAB_PATHS).map((name) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParams}
          component={name === 'Home' ? HomeScreen : DeferredScreen}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => (
          <ErrorBoundary renderFrame={renderErrorFrame}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.keys(STACK_PATHS).map((name) => (
          <Stack.Screen key={name} name={name as ScreenName} component={DeferredScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
