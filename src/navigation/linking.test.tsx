import { Linking } from 'react-native';

import { createFakeServices } from '@/testing/fakeServices';

import { createLinkings } from './linking';

const INVITATION_URL = 'firnline://invitation/ABCDE23456';

function launchWithInvitation() {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(INVITATION_URL);
  return createLinkings(createFakeServices());
}

test('a link that launches the app opens after sign-in', async () => {
  const { signedOut, signedIn } = launchWithInvitation();
  await signedOut.getInitialURL();

  expect(await signedIn.getInitialURL()).toBe(INVITATION_URL);
});

test('a link does not open again for the next user who signs in', async () => {
  const { signedIn } = launchWithInvitation();
  await signedIn.getInitialURL();
  signedIn.subscribe(jest.fn());

  expect(await signedIn.getInitialURL()).toBeNull();
});

test('a link survives a render that React discards', async () => {
  const { signedIn } = launchWithInvitation();
  await signedIn.getInitialURL();

  expect(await signedIn.getInitialURL()).toBe(INVITATION_URL);
});

test('a notification that launches the app is the initial URL', async () => {
  const notifications = {
    ...createFakeServices().notifications,
    takeLaunchUrl: () => 'firnline://gear',
  };

  expect(await createLinkings(createFakeServices({ notifications })).signedIn.getInitialURL()).toBe(
    'firnline://gear',
  );
});
