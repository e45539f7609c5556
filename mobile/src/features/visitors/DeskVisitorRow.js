import { useNavigation } from '@react-navigation/native';
import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime, formatDayAndTimeInSentence, formatDayLabel } from '../../utils/timeFormat';
import { DeskActionButton } from './DeskActionButton';
import { useDeskState } from './useDeskState';
import { VisitorAvatar } from './VisitorAvatar';
import { VISITOR_STATUS_PILLS } from './visitorLabels';

const LATER_DAY_PILL = { label: 'Not today', tone: 'danger' };

function formatDeskTime(instant, timeZone) {
  const isToday = formatDayLabel(instant, timeZone) === 'Today';
  return isToday ? formatClockTime(instant, timeZone) : formatDayAndTimeInSentence(instant, timeZone);
}

function describeTiming(visitor, { isEarly, timeZone }) {
  if (visitor.checkedInAt) {
    return `arrived ${formatDeskTime(visitor.checkedInAt, timeZone)}`;
  }
  return isEarly
    ? `from ${formatDeskTime(visitor.windowStart, timeZone)}`
    : `until ${formatDeskTime(visitor.windowEnd, timeZone)}`;
}

export function DeskVisitorRow({ visitor }) {
  const navigation = useNavigation();
  const { timeZone } = useBuilding();
  const { isEarly, isForLaterDay, hasAction } = useDeskState(visitor);
  const pill = isForLaterDay ? LATER_DAY_PILL : VISITOR_STATUS_PILLS[visitor.status];

  return (
    <ItemRow
      leading={<VisitorAvatar visitor={visitor} />}
      title={visitor.name}
      subtitle={joinDetails(
        visitor.unitLabel ?? visitor.hostName,
        describeTiming(visitor, { isEarly, timeZone }),
      )}
      status={hasAction ? undefined : pill}
      action={
        hasAction && <DeskActionButton key={visitor.id} visitor={visitor} isEarly={isEarly} isCompact />
      }
      onPress={() => navigation.navigate('VisitorPass', { id: visitor.id, isAtDesk: true })}
    />
  );
}
