import { runConcurrently } from './concurrency.js';
import { getSuccessBody } from './testServer.js';
import { createResident } from './userFixtures.js';

/** Sends `report` as each of `reporterCount` new residents, and returns them. */
export async function createReports(report, reporterCount) {
  const reporters = await runConcurrently(reporterCount, () => createResident());
  await Promise.all(reporters.map((reporter) => getSuccessBody(reporter.client.post('/reports', report))));
  return reporters;
}
