import { hasStaffAccess, isManager } from '@fanlight/contracts/roles';
import { ConsoleScreen } from '../../screens/more/ConsoleScreen';
import { ApprovalsScreen } from '../../screens/users/ApprovalsScreen';
import { InviteStaffScreen } from '../../screens/users/InviteStaffScreen';
import { IssuedCodeScreen } from '../../screens/users/IssuedCodeScreen';
import { PeopleScreen } from '../../screens/users/PeopleScreen';
import { PersonScreen } from '../../screens/users/PersonScreen';
import { ResidentLookupScreen } from '../../screens/users/ResidentLookupScreen';
import { UnitTransferScreen } from '../../screens/users/UnitTransferScreen';

export const USER_ROUTES = [
  { name: 'ResidentLookup', component: ResidentLookupScreen, isAllowed: hasStaffAccess },
  { name: 'Console', component: ConsoleScreen, isAllowed: isManager },
  { name: 'Approvals', component: ApprovalsScreen, isAllowed: isManager },
  { name: 'People', component: PeopleScreen, isAllowed: isManager },
  { name: 'Person', component: PersonScreen, isAllowed: isManager },
  { name: 'UnitTransfer', component: UnitTransferScreen, isAllowed: isManager },
  { name: 'InviteStaff', component: InviteStaffScreen, isAllowed: isManager },
  { name: 'IssuedCode', component: IssuedCodeScreen, isAllowed: isManager },
];
