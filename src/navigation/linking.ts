import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { DEEP_LINK_PREFIX } from '@/lib/deepLinks';
import type { Services } from '@/services';

import { signedInPaths } from './routes';
import { signedOutPaths } from './routes/account';
import type { RootStackParams } from './types';

interface Linkings {
  signedIn: LinkingOptions<RootStackParams>;
  signedOut: LinkingOptions<RootStackParams>;
}

/** A link that arrives before sign-in, such as an invitation, opens once, right after it. */
export function createLinkings({ notifications, apiUrl }: Services): Linkings {
  const prefixes = [DEEP_LINK_PREFIX, apiUrl];
  let deferredUrl: Promise<string | null> = Promise.resolve(
    notifications.takeLaunchUrl() ?? Linking.getInitialURL(),
  );

  function subscribeToLinks(listener: (url: string) => void): () => void {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => {
      listener(url);
    });
    const unsubscribeFromTaps = notifications.onTap(listener);
    return () => {
      linkSubscription.remove();
      unsubscribeFromTaps();
    };
  }

  return {
    signedOut: {
      prefixes,
      config: { initialRouteName: 'SignIn', screens: signedOutPaths },
      getInitialURL: () => null,
      subscribe: () =>
        subscribeToLinks((url) => {
          deferredUrl = Promise.resolve(url);
        }),
    },
    signedIn: {
      prefixes,
      config: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: {
            screens: {
              Map: '',
              Outings: 'outings',
              Gear: 'gear',
              Feed: 'feed',
              Messages: 'messages',
            },
          },
          ...signedInPaths,
        },
      },
      getInitialURL: () => deferredUrl,
      subscribe: (listener) => {
        // React can discard a render that read the URL, so it is cleared only once that has committed.
        deferredUrl = Promise.resolve(null);
        return subscribeToLinks(listener);
      },
    },
  };
}
