import { hasStaffAccess } from '@fanlight/contracts/roles';
import { ScanPassScreen } from '../../screens/visitors/ScanPassScreen';
import { VisitorDeskScreen } from '../../screens/visitors/VisitorDeskScreen';
import { VisitorFormScreen } from '../../screens/visitors/VisitorFormScreen';
import { VisitorPassScreen } from '../../screens/visitors/VisitorPassScreen';
import { VisitorsScreen } from '../../screens/visitors/VisitorsScreen';
import { WalkInFormScreen } from '../../screens/visitors/WalkInFormScreen';

export const VISITOR_ROUTES = [
  { name: 'Visitors', component: VisitorsScreen },
  { name: 'VisitorForm', component: VisitorFormScreen },
  { name: 'VisitorPass', component: VisitorPassScreen },
  { name: 'VisitorDesk', component: VisitorDeskScreen, isAllowed: hasStaffAccess },
  { name: 'WalkInForm', component: WalkInFormScreen, isAllowed: hasStaffAccess },
  { name: 'ScanPass', component: ScanPassScreen, isAllowed: hasStaffAccess },
];
