import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse } from '@/testing/fakeApi';
import { fillField, waitForBody } from '@/testing/gearScreens';
import { buildOuting } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';
import { buildSafetyPlan } from '@/testing/safetyFixtures';

const outing = buildOuting({ startAt: '2020-07-17T02:30:00Z', endsOn: '2100-07-17' });
const path = `outings/${outing.id}/home-contact`;
const routes = {
  'GET /outings/*': outing,
  'GET /me/safety-plans': { plans: [buildSafetyPlan()], partnerAlarmOutingIds: [] },
};

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a check-in that does not reach the server offers an SMS to the contact', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ path: `${path}?action=checkIn`, routes });

  await pressButton(/^I’m down/);
  await screen.findByText('Your check-in has not been sent');
  await pressButton('Send an SMS');

  expect(openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^sms:\+41795550123[&?]body=I'm%20down/),
  );
});

test('a reminder with both actions is scheduled an hour before the alarm', async () => {
  const { services } = await renderApp({
    routes,
    services: { notifications: { getPermission: async () => 'granted' } },
  });

  await waitFor(
    () =>
      expect(services.notifications.replaceScheduled).toHaveBeenCalledWith([
        expect.objectContaining({
          triggerAt: new Date('2100-07-17T18:00:00Z'),
          actions: [
            { title: 'We’re down', url: `firnline://${path}?action=checkIn` },
            { title: 'Extend', url: `firnline://${path}?action=extend` },
          ],
        }),
      ]),
    { timeout: 10_000 },
  );
});

test('a failed save keeps the form and says why', async () => {
  const overview = {
    plans: [],
    partnerAlarmOutingIds: [],
    rememberedContact: buildSafetyPlan().contact,
  };
  const refusal = createErrorResponse(409, 'This outing was cancelled.');
  await renderApp({
    path,
    routes: { ...routes, 'GET /me/safety-plans': overview, 'PUT /outings/*/safety-plan': refusal },
  });

  await pressButton('Add a home contact');
  await pressButton('Continue');
  await pressButton('Set the alarm');

  expect(await screen.findByText('This outing was cancelled.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
});

describe('an edit of an armed plan', () => {
  const updateRoute = `PATCH /outings/${outing.id}/safety-plan/details`;

  async function openEditor(plan = buildSafetyPlan()) {
    const overview = { plans: [plan], partnerAlarmOutingIds: [] };
    const { fakeApi } = await renderApp({
      path,
      routes: { ...routes, 'GET /me/safety-plans': overview, [updateRoute]: plan },
    });
    await pressButton('Edit');
    return fakeApi;
  }

  async function saveForm() {
    await pressButton('Continue');
    await pressButton('Save');
  }

  test('sends only the changed field', async () => {
    const fakeApi = await openEditor();

    await fillField('Note', 'Blue tent');
    await saveForm();

    expect(await waitForBody(fakeApi, updateRoute)).toEqual({ note: 'Blue tent' });
  });

  test('sends nothing without a change', async () => {
    const fakeApi = await openEditor();

    await saveForm();
    await waitFor(() => expect(screen.queryByLabelText('Their name')).toBeNull());

    expect(fakeApi.requests.filter(({ route }) => /^(PUT|PATCH)/.test(route))).toEqual([]);
  });

  test('sends a field that was changed back after a lost response', async () => {
    const plan = buildSafetyPlan();
    const fakeApi = await openEditor(plan);
    const update = jest
      .fn()
      .mockRejectedValueOnce(new Error('connection reset'))
      .mockReturnValue(plan);
    fakeApi.routes[updateRoute] = update;
    await fillField('Note', 'Blue tent');
    await saveForm();
    await screen.findAllByText(/may have/);

    await fillField('Note', plan.note);
    await saveForm();

    await waitFor(() => expect(update).toHaveBeenCalledTimes(2));
    expect(update.mock.calls[1][0].body).toEqual({ note: plan.note });
  });

  test('updates an outdated page without a change', async () => {
    const fakeApi = await openEditor(buildSafetyPlan({ isPageOutdated: true }));

    await saveForm();

    expect(await waitForBody(fakeApi, updateRoute)).toEqual({});
  });
});
