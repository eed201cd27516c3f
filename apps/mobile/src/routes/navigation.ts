import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';

import type { RouteName, RouteParams } from './table';
import { TAB_NAMES } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type ParamsArgument<Name extends RouteName> = undefined extends RouteParams[Name]
  ? [params?: RouteParams[Name]]
  : [params: RouteParams[Name]];

/** Opens any screen from anywhere. Going to a tab closes whatever covers the tabs. */
export function navigate<Name extends RouteName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  navigationRef.dispatch(
    TAB_NAMES.includes(name)
      ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
      : CommonActions.navigate(name, params),
  );
}

/** Goes back to a screen that lies under this one, or else puts it in this one's place. */
export function returnTo<Name extends RouteName>(
  name: Name,
  ...[params]: ParamsArgument<Name>
): void {
  navigationRef.dispatch(StackActions.popTo(name, params));
}

/** Starts again from the first tab, with nothing to go back to. */
export function resetNavigation(): void {
  navigationRef.reset({ routes: [{ name: 'Tabs' }] });
}
