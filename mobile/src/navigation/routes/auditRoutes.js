import { isManager } from '@fanlight/contracts/roles';
import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';

export const AUDIT_ROUTES = [{ name: 'AuditLog', component: AuditLogScreen, isAllowed: isManager }];
