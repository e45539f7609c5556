import { randomUUID } from 'node:crypto';
import { submitMessage } from '@fanlight/server/src/domains/conversations/messageService.js';
import { subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

// A message is `[sender, ageMinutes, text]`. The first member starts the conversation.
// Members listed in `unreadBy` have read only up to their own last message.
const CONVERSATIONS = [
  {
    members: ['maya', 'ruth'],
    messages: [
      ['maya', 5 * minutesInDay + 40, 'Hi Ruth, I’m going to the pharmacy later. Need anything?'],
      ['ruth', 5 * minutesInDay + 12, 'How kind. Just my prescription, it is already paid for.'],
      ['maya', 5 * minutesInDay + 9, 'No problem, I’ll knock when I’m back.'],
    ],
  },
  {
    members: ['omar', 'maya'],
    listingTitle: 'Espresso machine',
    messages: [
      ['omar', 2 * minutesInDay + 30, 'Does the steam wand work well?'],
      ['maya', 2 * minutesInDay + 24, 'It does. Come up for a flat white and judge for yourself.'],
      ['omar', 2 * minutesInDay + 20, 'Deal. I’ll come by this week.'],
    ],
  },
  {
    members: ['priya', 'maya', 'sam', 'theo', 'amara'],
    name: 'Roof garden crew',
    messages: [
      ['priya', minutesInDay + 20, 'Management said yes to two more planters!'],
      ['theo', minutesInDay + 16, 'Great news. I vote for tomatoes.'],
      ['maya', minutesInDay + 12, 'One for tomatoes, one for herbs?'],
      ['amara', 190, 'I can borrow a car next weekend.'],
      ['amara', 189, 'How much soil do we need?'],
      ['sam', 184, 'Six bags should do it. I’ll help carry.'],
      ['maya', 181, 'I’ll bring coffee for everyone.'],
    ],
  },
  {
    members: ['theo', 'sam'],
    unreadBy: ['sam'],
    messages: [['theo', 75, 'Could I borrow your drill for an hour this week?']],
  },
  {
    members: ['maya', 'sam'],
    listingTitle: 'Velvet armchair',
    messages: [
      ['maya', 55, 'Hi! Is the armchair still available?'],
      ['sam', 51, 'It is. Want to come and see it?'],
      ['sam', 50, 'I am home after six.'],
      ['maya', 48, 'Yes please, 6:30 works.'],
    ],
  },
  {
    members: ['maya', 'priya'],
    unreadBy: ['maya'],
    messages: [
      ['maya', 21, 'Is there any basil left?'],
      ['priya', 9, 'I saved you a bunch!'],
      ['priya', 8, 'It’s in a jar outside your door.'],
    ],
  },
];

async function buildConversationInput(
  { people, requestAs },
  { members: [starter, ...others], name, listingTitle },
) {
  if (!listingTitle) {
    return { name, memberIds: others.map((personKey) => people[personKey].id) };
  }
  const { items } = await requestAs(starter, 'GET /listings');
  return { listingId: items.find((listing) => listing.title === listingTitle).id };
}

export async function seedConversations(demo) {
  const { context, people, now, requestAs, setClock } = demo;
  for (const conversation of CONVERSATIONS) {
    const { members, messages, unreadBy = [] } = conversation;
    setClock(subMinutes(now, Math.max(...messages.map(([, ageMinutes]) => ageMinutes))));
    const input = await buildConversationInput(demo, conversation);
    const { id: conversationId } = await requestAs(members[0], 'POST /conversations', input);
    const markRead = (personKey) => requestAs(personKey, `POST /conversations/${conversationId}/read`);

    for (const [sender, ageMinutes, text] of messages) {
      setClock(subMinutes(now, ageMinutes));
      await markRead(sender);
      // Messages have no HTTP route, so the seed calls the service behind `message:send`.
      await submitMessage(context, people[sender], { id: randomUUID(), conversationId, text });
    }
    await Promise.all(members.filter((personKey) => !unreadBy.includes(personKey)).map(markRead));
  }
}
