import { IconCircle } from '../../components/IconCircle';
import { ItemRow } from '../../components/ItemRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { REFUSAL_TEXTS } from '../keycards/keyCardLabels';

const GRANTED_PILL = { label: 'Granted', tone: 'success' };
const REFUSED_PILL = { label: 'Refused', tone: 'danger' };

export function AccessEventRow({ event }) {
  const { timeZone } = useBuilding();
  const { holder } = event;
  const timeAndSource = joinDetails(
    formatClockTime(event.createdAt, timeZone),
    event.readerName ?? `Scanned by ${event.scannedByName}`,
  );

  return (
    <ItemRow
      accessible
      leading={holder ? <PersonAvatar person={holder} /> : <IconCircle icon="help" tone="neutral" />}
      title={holder ? joinDetails(holder.name, holder.unitLabel) : 'Unknown person'}
      subtitle={event.granted ? timeAndSource : `${timeAndSource}\n${REFUSAL_TEXTS[event.reason].label}`}
      status={event.granted ? GRANTED_PILL : REFUSED_PILL}
      isExpanded
    />
  );
}
