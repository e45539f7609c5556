import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { UpdateIcon } from './UpdateIcon';
import { formatUpdateDetails, URGENT_PILL } from './updateLabels';

export function UpdateRow({ update }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      leading={<UpdateIcon update={update} />}
      title={update.title}
      subtitle={formatUpdateDetails(update, timeZone)}
      status={update.isPinned && URGENT_PILL}
      onPress={() => navigation.navigate('Update', { id: update.id })}
    />
  );
}
