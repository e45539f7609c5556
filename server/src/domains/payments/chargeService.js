import { getMonthRange } from '@fanlight/contracts/calendarDates';
import * as accountEntryQueries from './accountEntryQueries.js';
import { buildChargesCsv } from './chargesCsv.js';

/** Lists by payer, not by unit, so that a later occupant sees nothing of an earlier one. */
export function listOwnCharges({ pool }, user, page) {
  return accountEntryQueries.listPayerEntries(pool, { payerId: user.id, page });
}

export async function listBuildingCharges({ pool }, manager, { month, ...page }) {
  const period = getMonthRange(month, manager.timeZone);
  const [entryPage, totals] = await Promise.all([
    accountEntryQueries.listPeriodEntries(pool, { period, page }),
    accountEntryQueries.sumPeriodEntries(pool, period),
  ]);
  return { ...entryPage, totals };
}

/** The file is wrapped in JSON because HTTP clients strip the byte order mark from a text response. */
export async function exportBuildingCharges({ pool }, manager, { month }) {
  const entries = await accountEntryQueries.listAllPeriodEntries(
    pool,
    getMonthRange(month, manager.timeZone),
  );
  return {
    fileName: `amenity-charges-${month}.csv`,
    mimeType: 'text/csv',
    text: buildChargesCsv(entries, manager.timeZone),
  };
}
