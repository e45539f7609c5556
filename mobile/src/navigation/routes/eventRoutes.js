import { isManager } from '@fanlight/contracts/roles';
import { EventAttendeesScreen } from '../../screens/events/EventAttendeesScreen';
import { EventFormScreen } from '../../screens/events/EventFormScreen';
import { EventScreen } from '../../screens/events/EventScreen';

export const EVENT_ROUTES = [
  { name: 'Event', component: EventScreen },
  { name: 'EventForm', component: EventFormScreen, isAllowed: isManager },
  { name: 'EventAttendees', component: EventAttendeesScreen, isAllowed: isManager },
];
