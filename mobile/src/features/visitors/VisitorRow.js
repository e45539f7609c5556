import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatDayAndTimeRange, formatTimeRange } from '../../utils/timeFormat';
import { VisitorAvatar } from './VisitorAvatar';
import { VISITOR_STATUS_PILLS, VISITOR_TYPE_LABELS } from './visitorLabels';

/** A host's visitor, under a heading that names the day. */
export function VisitorRow({ visitor }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const { windowStart, windowEnd } = visitor;
  const formatWindow =
    differenceInHours(windowEnd, windowStart) < 24 ? formatTimeRange : formatDayAndTimeRange;

  return (
    <ItemRow
      leading={<VisitorAvatar visitor={visitor} />}
      title={visitor.name}
      subtitle={joinDetails(
        VISITOR_TYPE_LABELS[visitor.type],
        formatWindow(windowStart, windowEnd, timeZone),
      )}
      status={VISITOR_STATUS_PILLS[visitor.status]}
      onPress={() => navigation.navigate('VisitorPass', { id: visitor.id })}
    />
  );
}
