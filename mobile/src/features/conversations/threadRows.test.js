import { buildMessage } from '../../../test/conversationFixtures';
import { BUILDING, RESIDENT } from '../../../test/userFixtures';
import { buildThreadRows } from './threadRows';

function listRowTexts(options) {
  const defaults = {
    queuedItems: [],
    userId: RESIDENT.id,
    timeZone: BUILDING.timeZone,
    now: new Date('2027-01-08T17:00:00Z'),
  };
  return buildThreadRows({ ...defaults, ...options }).map((row) => row.text);
}

describe('buildThreadRows', () => {
  it('separates days at midnight in the zone of the building', () => {
    const messages = [
      buildMessage(2, { sentAt: '2027-01-08T05:01:00Z' }),
      buildMessage(1, { sentAt: '2027-01-08T04:59:00Z' }),
    ];

    expect(listRowTexts({ messages })).toEqual([
      'Yesterday',
      'Text 1',
      '11:59\u00a0PM',
      'Today',
      'Text 2',
      '12:01\u00a0AM',
    ]);
  });

  it('gives consecutive messages one timestamp', () => {
    const messages = [buildMessage(2, { sender: RESIDENT }), buildMessage(1)];

    expect(listRowTexts({ messages })).toEqual(['Today', 'Text 1', 'Text 2', '9:32\u00a0AM · Sent']);
  });

  it('omits the first separator while there is an earlier page', () => {
    expect(listRowTexts({ messages: [buildMessage(31)], hasEarlierPage: true })).toEqual([
      'Text 31',
      '9:32\u00a0AM',
    ]);
  });

  it('omits a queued item that the server already has', () => {
    const queuedItems = [{ id: 'message-1', payload: { text: 'Text 1' } }];

    expect(listRowTexts({ messages: [buildMessage(1)], queuedItems })).toEqual([
      'Today',
      'Text 1',
      '9:32\u00a0AM',
    ]);
  });
});
