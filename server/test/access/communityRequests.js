import { addHours } from 'date-fns';
import { buildMessageInput, startConversation } from '../conversationFixtures.js';
import { buildEventInput, createEvent } from '../eventFixtures.js';
import { buildListingInput, createListing } from '../listingFixtures.js';
import { createComment, createPost } from '../postFixtures.js';
import { NOW } from '../testServer.js';
import { buildUpdateInput, createUpdate } from '../updateFixtures.js';
import { createResident } from '../userFixtures.js';
import { postAs, targetRecord } from './requestBuilders.js';

export const OWNER_MESSAGE_TEXT = 'The spare key is with Sam.';
export const POLL_INPUT = { question: 'Movie night?', options: ['Yes', 'No'], closesAt: addHours(NOW, 48) };

const createBuildingUpdate = ({ manager }) => createUpdate(manager);
const createBuildingEvent = ({ manager }) => createEvent(manager);
const createPoll = ({ manager }) => postAs(manager, '/polls', POLL_INPUT);
const createOwnPost = ({ owner }) => createPost(owner);
const createOwnComment = async ({ owner }) => createComment(owner, await createPost(owner));
const createOwnListing = ({ owner }) => createListing(owner);
const createOtherResident = () => createResident();

async function createHiddenPost({ manager, owner }) {
  const post = await createPost(owner);
  return postAs(manager, `/posts/${post.id}/hide`);
}

async function createHiddenListing({ manager, owner }) {
  const listing = await createListing(owner);
  return postAs(manager, `/listings/${listing.id}/hide`);
}

async function createMembersInput() {
  return { memberIds: [(await createResident()).id] };
}

async function createOwnGroup({ owner }) {
  return startConversation(owner, { ...(await createMembersInput()), name: 'Book club' });
}

export const COMMUNITY_REQUESTS = {
  'POST /updates': () => ({ body: buildUpdateInput() }),
  'GET /updates/:id': targetRecord(createBuildingUpdate),
  'PATCH /updates/:id': targetRecord(createBuildingUpdate, { body: { urgent: true } }),
  'DELETE /updates/:id': targetRecord(createBuildingUpdate),
  'POST /updates/:id/unpin': targetRecord(createBuildingUpdate),
  'POST /updates/:id/read': targetRecord(createBuildingUpdate),
  'POST /events': () => ({ body: buildEventInput() }),
  'GET /events/:id': targetRecord(createBuildingEvent),
  'PATCH /events/:id': targetRecord(createBuildingEvent, { body: { place: 'Roof terrace' } }),
  'POST /events/:id/cancel': targetRecord(createBuildingEvent),
  'PUT /events/:id/rsvp': targetRecord(createBuildingEvent),
  'DELETE /events/:id/rsvp': targetRecord(createBuildingEvent),
  'GET /events/:id/attendees': targetRecord(createBuildingEvent),
  'POST /polls': () => ({ body: POLL_INPUT }),
  'GET /polls/:id': targetRecord(createPoll),
  'DELETE /polls/:id': targetRecord(createPoll),
  'POST /polls/:id/votes': async (callers) => {
    const { id, options } = await createPoll(callers);
    return { id, body: { optionId: options[0].id } };
  },
  'POST /polls/:id/close': targetRecord(createPoll),

  'POST /posts': () => ({ body: { text: 'Fresh basil in the mail room' } }),
  'GET /posts/:id': targetRecord(createOwnPost),
  'GET /posts/:id (hidden)': targetRecord(createHiddenPost),
  'DELETE /posts/:id': targetRecord(createOwnPost),
  'PUT /posts/:id/like': targetRecord(createOwnPost),
  'DELETE /posts/:id/like': targetRecord(createOwnPost),
  'GET /posts/:id/comments': async (callers) => ({ id: (await createOwnComment(callers)).postId }),
  'POST /posts/:id/comments': targetRecord(createOwnPost, { body: { text: 'Thank you!' } }),
  'DELETE /comments/:id': targetRecord(createOwnComment),
  'POST /listings': () => ({ body: buildListingInput() }),
  'GET /listings/:id': targetRecord(createOwnListing),
  'GET /listings/:id (hidden)': targetRecord(createHiddenListing),
  'PATCH /listings/:id': targetRecord(createOwnListing, { body: { priceCents: 0 } }),
  'DELETE /listings/:id': targetRecord(createOwnListing),
  'POST /listings/:id/mark-sold': targetRecord(createOwnListing),
  'POST /listings/:id/relist': targetRecord(createOwnListing),

  'POST /reports': async ({ owner }) => {
    const post = await createPost(owner);
    return { body: { targetType: 'post', targetId: post.id } };
  },
  'POST /posts/:id/hide': targetRecord(createOwnPost),
  'POST /posts/:id/restore': targetRecord(createHiddenPost),
  'POST /posts/:id/remove': targetRecord(createOwnPost),
  'POST /listings/:id/hide': targetRecord(createOwnListing),
  'POST /listings/:id/restore': targetRecord(createHiddenListing),
  'POST /listings/:id/remove': targetRecord(createOwnListing),

  'POST /conversations': async ({ owner }, caller) => ({
    body: caller === owner ? await createMembersInput() : { memberIds: [owner.id] },
  }),
  'GET /conversations/:id': targetRecord(createOwnGroup),
  'PATCH /conversations/:id': targetRecord(createOwnGroup, { body: { name: 'Film club' } }),
  'GET /conversations/:id/messages': targetRecord(createOwnGroup),
  'POST /conversations/:id/read': targetRecord(createOwnGroup),
  'POST /conversations/:id/members': async (callers) => {
    const { id } = await createOwnGroup(callers);
    return { id, body: await createMembersInput() };
  },
  'POST /conversations/:id/leave': targetRecord(createOwnGroup),
  'SOCKET message:send': async (callers) => ({
    body: buildMessageInput(await createOwnGroup(callers), { text: OWNER_MESSAGE_TEXT }),
  }),
  'PUT /blocks/:userId': targetRecord(createOtherResident),
  'DELETE /blocks/:userId': targetRecord(createOtherResident),
};
