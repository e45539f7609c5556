import { hasStaffAccess } from '@fanlight/contracts/roles';
import { CollectionFormScreen } from '../../screens/packages/CollectionFormScreen';
import { PackageFormScreen } from '../../screens/packages/PackageFormScreen';
import { PackageScreen } from '../../screens/packages/PackageScreen';
import { PackagesScreen } from '../../screens/packages/PackagesScreen';

export const PACKAGE_ROUTES = [
  { name: 'Packages', component: PackagesScreen },
  { name: 'Package', component: PackageScreen },
  { name: 'PackageForm', component: PackageFormScreen, isAllowed: hasStaffAccess },
  { name: 'CollectionForm', component: CollectionFormScreen, isAllowed: hasStaffAccess },
];
