import { hasStaffAccess } from '@fanlight/contracts/roles';
import { RequestQueue } from '../../features/requests/RequestQueue';
import { ResidentRequestList } from '../../features/requests/ResidentRequestList';
import { useCurrentUser } from '../../features/session/sessionSlice';

export function RequestsScreen() {
  const user = useCurrentUser();
  return hasStaffAccess(user) ? <RequestQueue /> : <ResidentRequestList />;
}
