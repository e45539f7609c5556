import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { KeyCardScreen } from '../../screens/keycards/KeyCardScreen';
import { KeyCardsScreen } from '../../screens/keycards/KeyCardsScreen';
import { ScanKeyCardScreen } from '../../screens/keycards/ScanKeyCardScreen';
import { AccessLogScreen } from '../../screens/readers/AccessLogScreen';
import { ReaderFormScreen } from '../../screens/readers/ReaderFormScreen';
import { ReadersScreen } from '../../screens/readers/ReadersScreen';

export const KEY_CARD_ROUTES = [
  { name: 'KeyCard', component: KeyCardScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'ScanKeyCard', component: ScanKeyCardScreen, isAllowed: hasStaffAccess },
  { name: 'KeyCards', component: KeyCardsScreen, isAllowed: isManager },
  { name: 'Readers', component: ReadersScreen, isAllowed: isManager },
  { name: 'ReaderForm', component: ReaderFormScreen, isAllowed: isManager },
  { name: 'AccessLog', component: AccessLogScreen, isAllowed: isManager },
];
