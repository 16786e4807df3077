import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '@/testing/fakeApi';
import { renderApp, TEST_USER } from '@/testing/renderApp';

const CLIMBER = { id: 'jonas', displayName: 'Jonas Brunner', level: 'advanced', photoUrl: null };
const PROFILE = {
  user: CLIMBER,
  isGuide: false,
  completedOutingCount: 3,
  summitCount: 2,
  highestAltitudeM: 4013,
  recentClimbs: [],
};

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const findRequest = (fakeApi, route) => fakeApi.requests.find((request) => request.route === route);

test("the user's own profile opens without the server", async () => {
  await renderApp({ path: 'profile' });

  expect(await screen.findByText(TEST_USER.displayName)).toBeOnTheScreen();
});

test.each([
  ['climber', 0],
  ['moderator', 1],
])('a %s has %i Moderation rows', async (role, expectedCount) => {
  await renderApp({ path: 'profile', user: { ...TEST_USER, role } });
  await screen.findByText('My bookings');

  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});

test("another climber's profile shows their highest summit", async () => {
  await renderApp({ path: 'climbers/jonas', routes: { 'GET /users/jonas': PROFILE } });

  expect(await screen.findByText('4,013 m')).toBeOnTheScreen();
});

test("a deleted climber's profile says so", async () => {
  await renderApp({
    path: 'climbers/jonas',
    routes: { 'GET /users/jonas': createErrorResponse(404, 'Not found') },
  });

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test('saving the profile sends only the changed field', async () => {
  const { fakeApi } = await renderApp({ path: 'profile/edit', routes: { 'PATCH /me': TEST_USER } });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Anna K.');
  await pressButton('Save');

  await waitFor(() =>
    expect(findRequest(fakeApi, 'PATCH /me').body).toEqual({ displayName: 'Anna K.' }),
  );
});

test('a chosen photo is uploaded and set', async () => {
  const photo = { uri: 'photo', width: 800, height: 800 };
  const { fakeApi } = await renderApp({
    path: 'profile/edit',
    routes: { 'POST /media': { id: 'upload' }, 'PUT /me/photo': TEST_USER },
    services: { photos: { pickPhotos: async () => ({ photos: [photo], rejectedCount: 0 }) } },
  });
  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await waitFor(() =>
    expect(findRequest(fakeApi, 'PUT /me/photo').body).toEqual({ mediaId: 'upload' }),
  );
});
