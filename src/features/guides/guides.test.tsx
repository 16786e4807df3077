import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildApplication, buildBooking, TEST_GUIDE } from '@/testing/bookingFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { getToday } from '@/lib/calendarDate';
import { renderApp } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const verifiedApplication = buildApplication({ status: 'verified' });
const verifiedRoute = {
  'GET /me/guide-application': { application: verifiedApplication },
  'GET /me/blocked-days': { dates: [] },
};

test('a guide of the list opens with their profile', async () => {
  await renderApp({
    path: 'guides',
    routes: { 'GET /guides': createPage([TEST_GUIDE]), 'GET /guides/*': TEST_GUIDE },
  });

  await pressButton(/^Marc Perrin/);

  expect(await screen.findByText('Twelve years in the Valais.')).toBeOnTheScreen();
});

test('a rejected applicant applies again with what they sent before', async () => {
  const application = buildApplication({ status: 'rejected', rejectionReason: 'Blurred scan.' });
  const submit = jest.fn().mockReturnValue(buildApplication());
  await renderApp({
    path: 'guide-application',
    routes: {
      'GET /me/guide-application': () => ({
        application: submit.mock.calls.length > 0 ? buildApplication() : application,
      }),
      'PUT /me/guide-application': submit,
    },
  });
  await screen.findByText(/Blurred scan/);

  await pressButton('Apply again');

  await screen.findByText('Pending review');
  expect(submit.mock.calls[0][0].body).toEqual({
    profile: { ...TEST_GUIDE.profile, maxPartySize: 20 },
    certificateId: 'certificate',
  });
});

test('a certificate above the server’s limit is refused before its upload', async () => {
  const file = {
    uri: 'file:///scan.pdf',
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    size: 9e6,
  };
  await renderApp({
    path: 'guide-application',
    services: { files: { pickDocument: async () => file } },
    routes: { 'GET /me/guide-application': {} },
  });

  await pressButton(/^Certificate/);

  expect(await screen.findByText('Choose a file of at most 8 MB.')).toBeOnTheScreen();
});

test('the dashboard shows why a request cannot be accepted', async () => {
  await renderApp({
    path: 'guide-dashboard',
    routes: {
      ...verifiedRoute,
      'GET /bookings': createPage([buildBooking({ side: 'guide' })]),
      'POST /bookings/*/accept': createErrorResponse(409, 'That day is taken.'),
    },
  });

  await pressButton('Accept');

  expect(await screen.findByText('That day is taken.')).toBeOnTheScreen();
});

test('the dashboard warns that accepting declines an overlapping request', async () => {
  const requests = ['first', 'second'].map((id) => buildBooking({ id, side: 'guide' }));

  await renderApp({
    path: 'guide-dashboard',
    routes: { ...verifiedRoute, 'GET /bookings': createPage(requests) },
  });

  expect(await screen.findAllByText(/^Accepting declines 1 other request/)).toHaveLength(2);
});

test('the calendar opens at the next booked day', async () => {
  await renderApp({
    path: 'guide-dashboard',
    routes: {
      ...verifiedRoute,
      'GET /bookings': createPage([buildBooking({ side: 'guide', status: 'paid' })]),
    },
  });

  await userEvent.press(await screen.findByRole('tab', { name: 'Calendar' }));

  expect(
    await screen.findByRole('button', { name: 'Sat 17 Jul 2100, Weissmies, paid' }),
  ).toBeOnTheScreen();
});

test('the editor saves the day rate in minor units', async () => {
  const update = jest.fn().mockReturnValue(verifiedApplication);
  await renderApp({
    path: 'guide-dashboard/profile',
    routes: { ...verifiedRoute, 'PATCH /me/guide-profile': update },
  });

  fireEvent.changeText(await screen.findByLabelText('Day rate'), '749,50');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(update.mock.calls[0][0].body).toEqual({ dayRateCents: 74_950, currency: 'CHF' });
});

test('the editor does not send a day rate that was not edited', async () => {
  const update = jest.fn().mockReturnValue(verifiedApplication);
  await renderApp({
    path: 'guide-dashboard/profile',
    routes: { ...verifiedRoute, 'PATCH /me/guide-profile': update },
  });

  fireEvent.changeText(await screen.findByLabelText('About you'), 'Ice only.');
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(update.mock.calls[0][0].body).toEqual({ bio: 'Ice only.' });
});

test('the editor sends nothing without a change', async () => {
  const update = jest.fn().mockReturnValue(verifiedApplication);
  await renderApp({
    path: 'guide-dashboard/profile',
    routes: { ...verifiedRoute, 'PATCH /me/guide-profile': update },
  });

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(update).not.toHaveBeenCalled();
});

test('the editor sends a field that was changed back after a lost response', async () => {
  const update = jest
    .fn()
    .mockRejectedValueOnce(new Error('connection reset'))
    .mockReturnValue(verifiedApplication);
  await renderApp({
    path: 'guide-dashboard/profile',
    routes: { ...verifiedRoute, 'PATCH /me/guide-profile': update },
  });
  const { bio } = verifiedApplication.profile;
  fireEvent.changeText(await screen.findByLabelText('About you'), 'Ice only.');
  await pressButton('Save');
  await screen.findByText(/may have/);

  fireEvent.changeText(screen.getByLabelText('About you'), bio);
  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(update.mock.calls[1][0].body).toEqual({ bio });
});

test('the calendar keeps a completed day', async () => {
  const completed = buildBooking({ side: 'guide', status: 'completed', date: getToday() });
  await renderApp({
    path: 'guide-dashboard',
    routes: {
      ...verifiedRoute,
      'GET /bookings': ({ query }) => createPage(query.scope === 'closed' ? [completed] : []),
    },
  });

  await userEvent.press(await screen.findByRole('tab', { name: 'Calendar' }));

  expect(await screen.findByRole('button', { name: /Weissmies, completed$/ })).toBeOnTheScreen();
});
