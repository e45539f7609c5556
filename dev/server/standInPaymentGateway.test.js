import { createAmenity, createAmenityBooking } from '@fanlight/server/test/bookingFixtures.js';
import { setUpTestServer } from '@fanlight/server/test/testServer.js';
import { createResident } from '@fanlight/server/test/userFixtures.js';
import { expect, it } from 'vitest';
import { createStandInPaymentGateway } from './standInPaymentGateway.js';

setUpTestServer({ paymentGateway: createStandInPaymentGateway() });

it.each([
  [402, 1013],
  [200, 1300],
])('returns %i for a payment of %i cents', async (expectedStatus, feeCents) => {
  const resident = await createResident();
  const booking = await createAmenityBooking(resident, await createAmenity({ feeCents }));

  const response = await resident.client.post(`/bookings/${booking.id}/pay`);

  expect(response.status).toBe(expectedStatus);
});
