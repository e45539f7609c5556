import {
  affectedBookingsQuerySchema,
  closureSchema,
  slotListQuerySchema,
} from '@fanlight/contracts/amenities';
import {
  bookingListQuerySchema,
  bookingSchema,
  cancellationSchema,
  dayBookingsQuerySchema,
} from '@fanlight/contracts/bookings';
import { requireManager, requireStaff } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as availabilityService from './availabilityService.js';
import * as bookingListService from './bookingListService.js';
import * as bookingPaymentService from './bookingPaymentService.js';
import * as bookingService from './bookingService.js';
import * as cancellationService from './cancellationService.js';
import * as closureService from './closureService.js';

export function registerBookingRoutes(router, context) {
  router.get('/amenities/:id/slots', async (request, response) => {
    const { date } = parseInput(slotListQuerySchema, request.query);
    response.json(await availabilityService.listSlots(context, request.user, request.params.id, date));
  });

  router.get('/amenities/:id/bookings', requireManager, async (request, response) => {
    const query = parseInput(affectedBookingsQuerySchema, request.query);
    response.json(await closureService.listAffectedBookings(context, request.user, request.params.id, query));
  });

  router.post('/amenities/:id/closures', requireManager, async (request, response) => {
    const input = parseInput(closureSchema, request.body);
    response
      .status(201)
      .json(await closureService.closeAmenity(context, request.user, request.params.id, input));
  });

  router.post('/amenities/:id/archive', requireManager, async (request, response) => {
    response.json(await closureService.archiveAmenity(context, request.user, request.params.id));
  });

  router.get('/bookings', async (request, response) => {
    const query = parseInput(bookingListQuerySchema, request.query);
    response.json(await bookingListService.listOwnBookings(context, request.user, query));
  });

  router.post('/bookings', async (request, response) => {
    const input = parseInput(bookingSchema, request.body);
    response.status(201).json(await bookingService.createAmenityBooking(context, request.user, input));
  });

  router.get('/bookings/day', requireStaff, async (request, response) => {
    const query = parseInput(dayBookingsQuerySchema, request.query);
    response.json(await bookingListService.listDayBookings(context, request.user, query));
  });

  router.get('/bookings/:id', async (request, response) => {
    response.json(await bookingService.getBooking(context, request.user, request.params.id));
  });

  router.post('/bookings/:id/pay', async (request, response) => {
    response.json(await bookingPaymentService.payBookingFee(context, request.user, request.params.id));
  });

  router.post('/bookings/:id/cancel', async (request, response) => {
    const input = parseInput(cancellationSchema, request.body);
    response.json(
      await cancellationService.cancelAmenityBooking(context, request.user, request.params.id, input),
    );
  });
}
