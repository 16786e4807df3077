import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { Outing } from './types';

/**
 * Returns the action that removes from the stack the screens of `outing` that only its
 * participants can open. A group chat's `threadId` is its outing's id.
 */
export function closeParticipantScreens(
  outing: Outing,
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const routes = state.routes.filter(
      ({ name, params = {} }) =>
        !Object.values(params).includes(outing.id) ||
        (name === 'Outing' && outing.visibility === 'open'),
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
