import { isManager } from '@fanlight/contracts/roles';
import { InboxScreen } from '../../screens/notifications/InboxScreen';
import { UpdateFormScreen } from '../../screens/updates/UpdateFormScreen';
import { UpdateScreen } from '../../screens/updates/UpdateScreen';
import { UpdatesScreen } from '../../screens/updates/UpdatesScreen';

export const UPDATE_ROUTES = [
  { name: 'Updates', component: UpdatesScreen },
  { name: 'Update', component: UpdateScreen },
  { name: 'UpdateForm', component: UpdateFormScreen, isAllowed: isManager },
  { name: 'Inbox', component: InboxScreen },
];
