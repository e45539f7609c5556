import { joinDetails } from '../../utils/textFormat';
import { formatAge } from '../../utils/timeFormat';

export const URGENT_PILL = { label: 'Urgent', tone: 'danger' };

/** `New · 2 h ago`, or for a manager `Yesterday · Read by 12` */
export function formatUpdateDetails(update, timeZone) {
  return joinDetails(
    !update.isRead && 'New',
    formatAge(update.createdAt, timeZone),
    update.readCount > 0 && `Read by ${update.readCount}`,
  );
}
