import { isManager } from '@fanlight/contracts/roles';
import { DeleteAccountScreen } from '../../screens/offboarding/DeleteAccountScreen';
import { MoveOutScreen } from '../../screens/offboarding/MoveOutScreen';

export const OFFBOARDING_ROUTES = [
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'MoveOut', component: MoveOutScreen, isAllowed: isManager },
];
