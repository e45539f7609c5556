import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { joinDetails } from '../../utils/textFormat';
import { formatUnit, ROLE_LABELS } from '../people/peopleLabels';
import { getAccountPill } from './userLabels';

export function UserRow({ user }) {
  const navigation = useNavigation();
  return (
    <ItemRow
      leading={<PersonAvatar person={user} />}
      title={user.name}
      subtitle={joinDetails(ROLE_LABELS[user.role], formatUnit(user.unitLabel))}
      status={getAccountPill(user)}
      onPress={() => navigation.navigate('Person', { id: user.id })}
    />
  );
}
