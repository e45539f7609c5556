import { isManager } from '@fanlight/contracts/roles';
import { BuildingChargesScreen } from '../../screens/payments/BuildingChargesScreen';
import { ChargesScreen } from '../../screens/payments/ChargesScreen';

export const PAYMENT_ROUTES = [
  { name: 'Charges', component: ChargesScreen },
  { name: 'BuildingCharges', component: BuildingChargesScreen, isAllowed: isManager },
];
