import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { joinDetails } from '../../utils/textFormat';
import { useCurrentUser } from '../session/sessionSlice';
import { REQUEST_CATEGORY_LABELS, REQUEST_STATUS_PILLS } from './requestLabels';

/** A request in a `RowGroup`. The unit is named for staff, who see the requests of the whole building. */
export function RequestRow({ request }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { label, icon } = REQUEST_CATEGORY_LABELS[request.category];

  return (
    <ItemRow
      icon={icon}
      tone={request.priority === 'urgent' ? 'danger' : 'primary'}
      title={joinDetails(label, request.residentId !== user.id && request.unitLabel)}
      subtitle={request.description}
      status={REQUEST_STATUS_PILLS[request.status]}
      onPress={() => navigation.navigate('Request', { id: request.id })}
    />
  );
}
