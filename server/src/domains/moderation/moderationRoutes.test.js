import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createBlock } from '../../../test/blockFixtures.js';
import { runConcurrently } from '../../../test/concurrency.js';
import { createListing } from '../../../test/listingFixtures.js';
import { createReports } from '../../../test/moderationFixtures.js';
import { createPost } from '../../../test/postFixtures.js';
import { listAuditEntries, listNotifications } from '../../../test/storedRecords.js';
import { advanceClock, getContext, getSuccessBody, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createStaff } from '../../../test/userFixtures.js';
import { getReportSummary } from './moderationService.js';

setUpTestServer();

const VISIBLE = { isListed: true, detailStatus: 200 };
const INVISIBLE = { isListed: false, detailStatus: 404 };

let author;
let neighbor;
let manager;

beforeEach(async () => {
  author = await createResident();
  neighbor = await createResident();
  manager = await createManager();
});

async function listReviewQueue() {
  return (await getSuccessBody(manager.client.get('/reports'))).items;
}

async function listNotificationTitles(user) {
  return (await listNotifications(user)).map((notification) => notification.title);
}

describe.each([
  { targetType: 'post', path: '/posts', createTarget: createPost },
  { targetType: 'listing', path: '/listings', createTarget: createListing },
])('a $targetType', ({ targetType, path, createTarget }) => {
  let report;

  beforeEach(async () => {
    report = { targetType, targetId: (await createTarget(author)).id };
  });

  async function getVisibility(user) {
    const { items } = await getSuccessBody(user.client.get(path));
    const detailResponse = await user.client.get(`${path}/${report.targetId}`);
    return { isListed: items.some(({ id }) => id === report.targetId), detailStatus: detailResponse.status };
  }

  function postDecision(decision, user = manager) {
    return user.client.post(`${path}/${report.targetId}/${decision}`);
  }

  it('stays visible after 2 reports', async () => {
    await createReports(report, 2);

    expect(await getVisibility(neighbor)).toEqual(VISIBLE);
  });

  it('is hidden after 3 concurrent reports', async () => {
    await createReports(report, 3);

    expect(await getVisibility(neighbor)).toEqual(INVISIBLE);
  });

  it('counts concurrent reports by one user once', async () => {
    await runConcurrently(6, () => getSuccessBody(neighbor.client.post('/reports', report)));

    expect(await listReviewQueue()).toMatchObject([{ reportCount: 1, hidden: false }]);
  });

  it('cannot be reported by its author', async () => {
    const response = await author.client.post('/reports', report);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'own_content' } } });
  });

  it('is listed as hidden for its author', async () => {
    await createReports(report, 3);

    expect((await author.client.get(path)).body.items).toMatchObject([{ hidden: true }]);
  });

  it('stays visible to a manager while hidden', async () => {
    await createReports(report, 3);

    expect(await getVisibility(manager)).toEqual(VISIBLE);
  });

  it('notifies its author once when hidden', async () => {
    await createReports(report, 4);

    expect(await listNotificationTitles(author)).toEqual([`Your ${targetType} is under review`]);
  });

  it('notifies managers only of reports 1 and 3', async () => {
    await createReports(report, 4);

    expect(await listNotificationTitles(manager)).toEqual([
      `A ${targetType} was hidden after 3 reports`,
      `A ${targetType} was reported`,
    ]);
  });

  it('is hidden by a manager with no report', async () => {
    await postDecision('hide');

    expect(await getVisibility(neighbor)).toEqual(INVISIBLE);
  });

  it('joins the review queue when a manager hides it', async () => {
    await postDecision('hide');

    expect(await listReviewQueue()).toMatchObject([{ targetType, id: report.targetId, reportCount: 0 }]);
  });

  it('is visible again after restore', async () => {
    await createReports(report, 3);

    await postDecision('restore');

    expect(await getVisibility(neighbor)).toEqual(VISIBLE);
  });

  it('counts only new reporters after restore', async () => {
    const reporters = await createReports(report, 3);
    await postDecision('restore');

    await Promise.all([...reporters, neighbor].map((user) => user.client.post('/reports', report)));

    expect(await listReviewQueue()).toMatchObject([
      { hidden: false, reportCount: 1, reasons: [{ count: 1 }] },
    ]);
  });

  it('is invisible to its author after remove', async () => {
    await postDecision('remove');

    expect(await getVisibility(author)).toEqual(INVISIBLE);
  });

  it.each(['restore', 'remove'])('leaves the review queue after %s', async (decision) => {
    await createReports(report, 3);

    await postDecision(decision);

    expect(await listReviewQueue()).toEqual([]);
  });

  it('leaves the review queue when its author deletes it', async () => {
    await createReports(report, 1);

    await author.client.delete(`${path}/${report.targetId}`);

    expect(await listReviewQueue()).toEqual([]);
  });

  it.each([
    ['restore', 'is visible again'],
    ['remove', 'was removed'],
  ])('notifies its author after %s', async (decision, expectedOutcome) => {
    await createReports(report, 3);

    await postDecision(decision);

    expect(await listNotificationTitles(author)).toContain(`Your ${targetType} ${expectedOutcome}`);
  });

  it.each([
    ['hide', 'moderation.hidden'],
    ['restore', 'moderation.restored'],
    ['remove', 'moderation.removed'],
  ])('gets one audit entry for a repeated %s', async (decision, action) => {
    await createReports(report, 1);

    await Promise.all([postDecision(decision), postDecision(decision)]);

    expect(await listAuditEntries()).toEqual([
      {
        action,
        actorId: manager.id,
        targetId: report.targetId,
        subjectUserId: author.id,
        detail: targetType,
      },
    ]);
  });

  it.each(['hide', 'restore', 'remove'])('returns 403 for %s by staff', async (decision) => {
    const response = await postDecision(decision, await createStaff());

    expect(response.status).toBe(403);
  });

  it('is invisible to a user who blocked its author', async () => {
    await createBlock(neighbor, author);

    expect(await getVisibility(neighbor)).toEqual(INVISIBLE);
  });

  it('stays visible to a user whom its author blocked', async () => {
    await createBlock(author, neighbor);

    expect(await getVisibility(neighbor)).toEqual(VISIBLE);
  });
});

describe('POST /reports', () => {
  it('returns 404 when targetId belongs to another targetType', async () => {
    const post = await createPost(author);

    const response = await neighbor.client.post('/reports', { targetType: 'listing', targetId: post.id });

    expect(response.status).toBe(404);
  });

  it('returns 422 for an unknown targetType', async () => {
    const response = await neighbor.client.post('/reports', { targetType: 'user', targetId: randomUUID() });

    expect(response.status).toBe(422);
  });
});

describe('the review queue', () => {
  async function createReportedTargets() {
    const post = await createPost(author);
    advanceClock({ minutes: 1 });
    const listing = await createListing(author);
    await createReports({ targetType: 'post', targetId: post.id, reason: 'Spam' }, 2);
    await createReports({ targetType: 'post', targetId: post.id, reason: 'Offensive' }, 1);
    await createReports({ targetType: 'listing', targetId: listing.id }, 1);
    return { post, listing };
  }

  it('pages from hidden targets to visible ones', async () => {
    const { post, listing } = await createReportedTargets();

    const { body: firstPage } = await manager.client.get('/reports', { limit: 1 });
    const { body: lastPage } = await manager.client.get('/reports', {
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { text: post.text },
      { title: listing.title },
    ]);
  });

  it('lists the most frequent reason first', async () => {
    await createReportedTargets();

    const [target] = await listReviewQueue();

    expect(target.reasons).toEqual([
      { reason: 'Spam', count: 2 },
      { reason: 'Offensive', count: 1 },
    ]);
  });

  it('is counted by getReportSummary', async () => {
    await createReportedTargets();

    expect(await getReportSummary(getContext())).toEqual({ count: 2, hiddenCount: 1 });
  });

  it('returns 403 for staff', async () => {
    const staff = await createStaff();

    const response = await staff.client.get('/reports');

    expect(response.status).toBe(403);
  });
});
