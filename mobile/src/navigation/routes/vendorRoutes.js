import { isManager } from '@fanlight/contracts/roles';
import { VendorFormScreen } from '../../screens/vendors/VendorFormScreen';
import { VendorScreen } from '../../screens/vendors/VendorScreen';

export const VENDOR_ROUTES = [
  { name: 'Vendor', component: VendorScreen },
  { name: 'VendorForm', component: VendorFormScreen, isAllowed: isManager },
];
