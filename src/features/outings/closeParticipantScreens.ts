import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { Outing } from './types';

/**
 * Returns the action that removes the screens of `outing` from the stack, but for the latest
 * detail of an open one. A group chat's `threadId` is its outing's id.
 */
export function closeParticipantScreens(
  outing: Outing,
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const isOfOuting = ({ params = {} }: { params?: object }): boolean =>
      Object.values(params).includes(outing.id);
    const detailRoute = state.routes
      .filter((route) => route.name === 'Outing' && isOfOuting(route))
      .pop();
    const routes = state.routes.filter(
      (route) => !isOfOuting(route) || (route === detailRoute && outing.visibility === 'open'),
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
