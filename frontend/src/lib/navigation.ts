import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ScreenName, StackParams, TabParams } from '../types/routes';

type ScreenArguments<Name extends ScreenName> = undefined extends StackParams[Name]
  ? [name: Name, params?: StackParams[Name]]
  : [name: Name, params: StackParams[Name]];

interface AppNavigation {
  openScreen: <Name extends ScreenName>(...screen: ScreenArguments<Name>) => void;
  openTab: (name: keyof TabParams) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      // The second tap of a double tap arrives after this screen has lost focus.
      openScreen: (...[name, params]) => {
        if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
      },
      openTab: (name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name })),
    }),
    [navigation],
  );
}
