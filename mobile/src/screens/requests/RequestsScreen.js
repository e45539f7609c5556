import { hasStaffAccess } from '@fanlight/contracts/roles';
import { RequestQueue } from '../../features/requests/RequestQueue';
import { ResidentRequestList } from '../../features/requests/ResidentRequestList';
import { useCurrentUser } from '../../features/session/sessionSlice';

export function RequestsScreen({ navigation }) {
  const user = useCurrentUser();
  const createAction = { label: 'New request', onPress: () => navigation.navigate('RequestForm') };
  return hasStaffAccess(user) ? (
    <RequestQueue createAction={createAction} />
  ) : (
    <ResidentRequestList createAction={createAction} />
  );
}
