import { randomUUID } from 'node:crypto';
import { submitMessage } from '@fanlight/server/src/domains/conversations/messageService.js';
import { expect } from '@playwright/test';
import { fillField, getField, pressButton, pressTab } from './actions.js';

export async function openMessages(page) {
  await pressTab(page, 'Community');
  await pressTab(page, 'Messages');
}

/** `label` is a part of the card's label: the title, or the listing's title. */
export function openThread(page, label) {
  return page.getByRole('button', { name: `${label} · ` }).click();
}

export async function composeMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
  await expect(getField(page, 'Message')).toHaveValue('');
}

/** `title` is the name of the listing, the group or the other person, in that order of precedence. */
export async function findConversation(backend, personKey, title) {
  const { items } = await backend.requestAs(personKey, 'GET /conversations');
  return items.find(({ listing, name, peer }) => (listing?.title ?? name ?? peer.name) === title);
}

/** Sends `texts` in order, as `personKey` would from another phone. */
export async function submitMessagesAs(backend, personKey, conversation, texts) {
  const sender = await backend.requestAs(personKey, 'GET /me');
  for (const text of texts) {
    await submitMessage(backend.context, sender, { id: randomUUID(), conversationId: conversation.id, text });
  }
}
