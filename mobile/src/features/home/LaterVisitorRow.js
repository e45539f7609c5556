import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { formatDayAndTimeRange } from '../../utils/timeFormat';
import { VisitorAvatar } from '../visitors/VisitorAvatar';

/** A visitor who is expected after today, so the row names the day and needs no status. */
export function LaterVisitorRow({ visitor }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  return (
    <ItemRow
      leading={<VisitorAvatar visitor={visitor} />}
      title={visitor.name}
      subtitle={formatDayAndTimeRange(visitor.windowStart, visitor.windowEnd, timeZone)}
      onPress={() => navigation.navigate('VisitorPass', { id: visitor.id })}
    />
  );
}
