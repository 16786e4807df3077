import { screen, userEvent } from '@testing-library/react-native';

import { buildBooking, TEST_GUIDE } from '@/testing/bookingFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { renderApp } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const draft = buildBooking({ authorizedAt: undefined, paymentStatus: 'none' });

function renderForm(routes) {
  return renderApp({
    path: `guides/${TEST_GUIDE.user.id}/book?summitId=${TEST_SUMMIT.id}&date=2100-07-17`,
    services: { cardEntry: { requestCardToken: jest.fn().mockResolvedValue('token') } },
    routes: {
      'GET /guides/*': TEST_GUIDE,
      'GET /summits/*': TEST_SUMMIT,
      'GET /payments/availability': { isAvailable: true },
      ...routes,
    },
  });
}

test('without a processor, Message is offered in place of the form', async () => {
  await renderForm({ 'GET /payments/availability': { isAvailable: false } });

  expect(await screen.findByText('Booking by card is not open yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
});

test('a retry after a timeout reuses the draft and the card', async () => {
  const authorize = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(503, 'No answer yet.'))
    .mockReturnValue(buildBooking());
  const create = jest.fn().mockReturnValue(draft);
  const { services } = await renderForm({
    'POST /bookings': create,
    'POST /bookings/*/authorize': authorize,
  });
  await screen.findByText(/Full refund/);

  await pressButton('Send request');
  await screen.findByText('No answer yet.');
  await pressButton('Send request');
  await screen.findByText('Request sent');

  expect(create.mock.calls[1][0].body.id).toBe(create.mock.calls[0][0].body.id);
  expect(services.cardEntry?.requestCardToken).toHaveBeenCalledTimes(1);
});

test('no card is asked for a rate that the form did not show', async () => {
  const { services } = await renderForm({ 'POST /bookings': { ...draft, amountCents: 90_000 } });
  await screen.findByText(/Full refund/);

  await pressButton('Send request');

  expect(await screen.findByText(/The day rate is now CHF 900.00/)).toBeOnTheScreen();
  expect(services.cardEntry?.requestCardToken).not.toHaveBeenCalled();
});

test('a booking whose guide was purged opens from My bookings', async () => {
  const booking = buildBooking({
    guide: undefined,
    status: 'cancelled',
    closeReason: 'guide_unavailable',
    paymentStatus: 'refunded',
    dueAt: undefined,
    closedAt: '2100-07-02T08:00:00Z',
  });
  await renderApp({
    path: 'bookings',
    routes: { 'GET /bookings': createPage([booking]), 'GET /bookings/*': booking },
  });

  await pressButton(/Former member/);

  expect(
    await screen.findByText('The guide is no longer available. CHF 700.00 was refunded in full.'),
  ).toBeOnTheScreen();
});
