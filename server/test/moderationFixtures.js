import { queryRow } from '../src/db/query.js';
import { getContext, getSuccessBody } from './testServer.js';
import { createResident } from './userFixtures.js';

/** Sends `report` as each of `reporterCount` new residents, and returns them. */
export async function createReports(report, reporterCount) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createResident()));
  await Promise.all(reporters.map((reporter) => getSuccessBody(reporter.client.post('/reports', report))));
  return reporters;
}

/** Returns a new resident who has blocked `blockedUser`. */
export async function createBlocker(blockedUser) {
  const blocker = await createResident();
  await getSuccessBody(blocker.client.put(`/blocks/${blockedUser.id}`));
  return blocker;
}

export async function getReferenceCount(upload) {
  const row = await queryRow(getContext().pool, 'SELECT reference_count FROM uploads WHERE id = $1', [
    upload.id,
  ]);
  return row.referenceCount;
}
