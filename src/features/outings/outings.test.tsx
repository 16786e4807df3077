import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { fillField, waitForBody } from '@/testing/gearScreens';
import { buildOuting, TEST_PARTNER, TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const partnersOuting = buildOuting({
  organizer: TEST_PARTNER,
  participants: [TEST_PARTNER],
  participationStatus: undefined,
});

function renderDetail(outing, routes) {
  return renderApp({
    path: `outings/${outing.id}`,
    routes: { 'GET /outings/*': outing, ...routes },
  });
}

function renderTab(upcomingOutings) {
  const listOutings = ({ query }) => createPage(query.scope === 'upcoming' ? upcomingOutings : []);
  return renderApp({ path: 'outings', routes: { 'GET /outings': listOutings } });
}

test('Joined lists a pending request', async () => {
  await renderTab([{ ...partnersOuting, participationStatus: 'requested' }]);
  await userEvent.press(await screen.findByRole('tab', { name: 'Joined' }));

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

test('Past offers to complete an outing that ended since it was cached', async () => {
  await renderTab([buildOuting({ startAt: '2020-07-17T02:30:00Z' })]);
  await userEvent.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByRole('button', { name: /^Mark completed/ })).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const outing = buildOuting();
  const { fakeApi } = await renderApp({
    path: `outing-editor?outingId=${outing.id}`,
    routes: { 'GET /outings/*': outing, 'PATCH /outings/*': outing },
  });
  fireEvent.changeText(await screen.findByLabelText('Notes'), 'Bring poles');
  await pressButton('Save outing');

  const findPatch = () => fakeApi.requests.find(({ route }) => route.startsWith('PATCH'));
  await waitFor(() => expect(findPatch()?.body).toEqual({ notes: 'Bring poles' }));
});

test("the editor notes a grade well above the user's level", async () => {
  await renderApp({
    path: `outing-editor?summitId=${TEST_SUMMIT.id}`,
    routes: { 'GET /summits/*': { ...TEST_SUMMIT, difficulty: 'TD' } },
  });

  expect(await screen.findByText('Grade TD is well above your level')).toBeOnTheScreen();
});

test('a refused request shows the reason and offers Join again', async () => {
  await renderDetail(partnersOuting, {
    'POST /outings/*/participations': createErrorResponse(409, 'Outing full'),
  });
  await pressButton('Join');

  expect(await screen.findByText('Outing full')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Join' })).toBeEnabled();
});

test("an outing opens after its organizer's account is purged", async () => {
  await renderDetail(buildOuting({ organizer: undefined, status: 'completed' }));

  expect(await screen.findByRole('button', { name: 'Share this climb' })).toBeOnTheScreen();
});

test('the trip plan names the return and says that Firnline does not call rescue', async () => {
  const { services } = await renderDetail(buildOuting({ endsOn: '2100-07-18' }));
  await pressButton('More actions');
  await pressButton(/^Share trip plan/);
  await pressButton('Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/Expected return: Sun 18 Jul 2100, 18:00[^]*does not call rescue/),
  );
});

test('an invitation link fills in the code', async () => {
  await renderApp({ path: 'invitation/ABCDE23456' });

  expect(await screen.findByDisplayValue('ABCDE-23456')).toBeOnTheScreen();
});

describe('renaming a guest', () => {
  const outing = buildOuting({
    participantCount: 2,
    guests: [{ id: 'sam', name: 'Sam' }],
    guestCount: 1,
  });
  const guestRoute = `PUT /outings/${outing.id}/guests/sam`;

  test('sends the new name', async () => {
    const { fakeApi } = await renderDetail(outing, { [guestRoute]: outing });
    await pressButton(/^Sam, Guest/);

    await fillField('Name', 'Samira');
    await pressButton('Save');

    expect(await waitForBody(fakeApi, guestRoute)).toEqual({ name: 'Samira' });
  });

  test('sends nothing without a change', async () => {
    const { fakeApi } = await renderDetail(outing, { [guestRoute]: outing });
    await pressButton(/^Sam, Guest/);

    await pressButton('Save');

    await waitFor(() => expect(screen.queryByText('Rename guest')).toBeNull());
    expect(fakeApi.requests.map(({ route }) => route)).not.toContain(guestRoute);
  });
});
