import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

/** For `navigation.dispatch`: opens the user's home screen, or Sign in, with no history. */
export function resetToHome(state: NavigationState): NavigationAction {
  return CommonActions.reset({ routes: state.routeNames.slice(0, 1).map(name => ({ name })) });
}

/** For `navigation.dispatch`. A link screen has no history after a sign-out. */
export function goBackOrHome(state: NavigationState): NavigationAction {
  return state.routes.length > 1 ? CommonActions.goBack() : resetToHome(state);
}
