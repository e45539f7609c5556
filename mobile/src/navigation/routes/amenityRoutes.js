import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { AmenityClosureScreen } from '../../screens/amenities/AmenityClosureScreen';
import { AmenityFormScreen } from '../../screens/amenities/AmenityFormScreen';
import { AmenityScreen } from '../../screens/amenities/AmenityScreen';
import { BookingCancellationScreen } from '../../screens/bookings/BookingCancellationScreen';
import { BookingScreen } from '../../screens/bookings/BookingScreen';
import { BookingsScreen } from '../../screens/bookings/BookingsScreen';
import { DayBookingsScreen } from '../../screens/bookings/DayBookingsScreen';

export const AMENITY_ROUTES = [
  { name: 'Amenity', component: AmenityScreen },
  { name: 'AmenityForm', component: AmenityFormScreen, isAllowed: isManager },
  { name: 'AmenityClosure', component: AmenityClosureScreen, isAllowed: isManager },
  { name: 'Booking', component: BookingScreen },
  { name: 'Bookings', component: BookingsScreen },
  { name: 'BookingCancellation', component: BookingCancellationScreen, isAllowed: isManager },
  { name: 'DayBookings', component: DayBookingsScreen, isAllowed: hasStaffAccess },
];
