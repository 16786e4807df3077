import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBooking, TEST_GUIDE } from '@/testing/bookingFixtures';
import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { addCalendarDays, formatWeekdayDate, getToday } from '@/lib/calendarDate';
import { renderApp } from '@/testing/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const draft = buildBooking({ authorizedAt: undefined, paymentStatus: 'none' });
const firstDate = `${addCalendarDays(getToday(), 60).slice(0, 7)}-10`;
const NO_PROCESSOR = { 'GET /payments/availability': { isAvailable: false } };

function renderForm(routes) {
  return renderApp({
    path: `guides/${TEST_GUIDE.user.id}/book?summitId=${TEST_SUMMIT.id}&date=${firstDate}`,
    services: { cardEntry: { requestCardToken: jest.fn().mockResolvedValue('token') } },
    routes: {
      'GET /guides/*/unavailable-days': { dates: [addCalendarDays(firstDate, 3)] },
      'GET /guides/*': TEST_GUIDE,
      'GET /summits/*': TEST_SUMMIT,
      'GET /payments/availability': { isAvailable: true },
      ...routes,
    },
  });
}

test('without a processor, the request is sent with no card', async () => {
  const request = buildBooking({ paymentMode: 'direct', paymentStatus: 'none' });
  const { services } = await renderForm({ ...NO_PROCESSOR, 'POST /bookings': request });
  await screen.findByText(/You pay your guide CHF 700.00 directly/);
  await screen.findByRole('button', { name: /^Summit, Weissmies/ });

  await pressButton('Send request');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  expect(services.cardEntry?.requestCardToken).not.toHaveBeenCalled();
});

test('a later day extends the request and its total', async () => {
  await renderForm(NO_PROCESSOR);

  await pressButton(`${formatWeekdayDate(addCalendarDays(firstDate, 2))}, free`);

  expect(await screen.findByText('CHF 2,100.00')).toBeOnTheScreen();
});

test('leaving after a timeout withdraws the request', async () => {
  const cancel = jest.fn().mockReturnValue({ ...draft, status: 'cancelled' });
  await renderForm({
    'POST /bookings': draft,
    'POST /bookings/*/authorize': createErrorResponse(503, 'No answer yet.'),
    'POST /bookings/*/cancel': cancel,
  });
  await screen.findByText(/Full refund/);
  await pressButton('Send request');
  await screen.findByText('No answer yet.');

  await pressButton('Back');
  await pressButton('Withdraw request');

  await waitFor(() => expect(screen.queryByText('No answer yet.')).toBeNull());
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('an error is dropped once the booking is paid', async () => {
  let status = 'accepted';
  await renderApp({
    path: `bookings/${draft.id}`,
    routes: {
      'GET /bookings/*': () => buildBooking({ status }),
      'POST /bookings/*/capture': () => {
        status = 'paid';
        return createErrorResponse(503, 'No answer yet.');
      },
    },
  });

  await pressButton('Pay CHF 700.00');

  await screen.findByText('Paid and confirmed');
  expect(screen.queryByText('No answer yet.')).toBeNull();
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

test('the request names the terms that the form showed', async () => {
  const create = jest.fn().mockReturnValue(createErrorResponse(409, 'The price has changed.'));
  await renderForm({ 'POST /bookings': create });
  await screen.findByText(/Full refund/);

  await pressButton('Send request');

  await screen.findByText('The price has changed.');
  expect(create.mock.calls[0][0].body.expectedTerms).toEqual({
    dayRateCents: 70_000,
    currency: 'CHF',
    paymentMode: 'card',
  });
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
