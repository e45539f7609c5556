import { ItemRow } from '../../components/ItemRow';
import { useBuilding } from '../../hooks/useAppContext';
import { joinDetails } from '../../utils/textFormat';
import { formatClockTime } from '../../utils/timeFormat';
import { describeAuditEntry } from './auditDescriptions';

export function AuditEntryRow({ entry }) {
  const { timeZone } = useBuilding();
  const { icon, tone, sentence, detail } = describeAuditEntry(entry);
  return (
    <ItemRow
      accessible
      icon={icon}
      tone={tone}
      title={sentence}
      subtitle={joinDetails(formatClockTime(entry.createdAt, timeZone), detail)}
      isExpanded
    />
  );
}
