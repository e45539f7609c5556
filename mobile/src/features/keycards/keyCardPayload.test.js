import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { parsePayload } from '@fanlight/contracts/keycards';
import { computeHmacSha256 } from './hmacSha256';
import { isCredentialUsable, signPayload } from './keyCardPayload';

const documentText = readFileSync(require.resolve('../../../../docs/door-readers.md'), 'utf8');
const { card, scans } = JSON.parse(/```json\n([^`]+)```/.exec(documentText)[1]);

// Test case 5 is omitted, because it concerns truncated output.
const RFC_4231_CASES = [
  {
    number: 1,
    key: Buffer.alloc(20, 0x0b),
    message: Buffer.from('Hi There'),
    expectedHex: 'b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7',
  },
  {
    number: 2,
    key: Buffer.from('Jefe'),
    message: Buffer.from('what do ya want for nothing?'),
    expectedHex: '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
  },
  {
    number: 3,
    key: Buffer.alloc(20, 0xaa),
    message: Buffer.alloc(50, 0xdd),
    expectedHex: '773ea91e36800e46854db8ebd09181a72959098b3ef8c122d9635514ced565fe',
  },
  {
    number: 4,
    key: Buffer.from('0102030405060708090a0b0c0d0e0f10111213141516171819', 'hex'),
    message: Buffer.alloc(50, 0xcd),
    expectedHex: '82558a389a443c0ea4cc819899f2083a85f0faa3e578f8077a2e3ff46729665b',
  },
  {
    number: 6,
    key: Buffer.alloc(131, 0xaa),
    message: Buffer.from('Test Using Larger Than Block-Size Key - Hash Key First'),
    expectedHex: '60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54',
  },
  {
    number: 7,
    key: Buffer.alloc(131, 0xaa),
    message: Buffer.from(
      'This is a test using a larger than block-size key and a larger than block-size data. ' +
        'The key needs to be hashed before being used by the HMAC algorithm.',
    ),
    expectedHex: '9b09ffa71b942fcb27635fbcd5b0e944bfdc63644f0713938a7f51535c3a35e2',
  },
];

describe('computeHmacSha256', () => {
  it.each(RFC_4231_CASES)('passes RFC 4231 test case $number', async ({ key, message, expectedHex }) => {
    const hmac = await computeHmacSha256(key, message);

    expect(Buffer.from(hmac).toString('hex')).toBe(expectedHex);
  });
});

describe('signPayload', () => {
  it.each(scans.filter((scan) => scan.decision.granted))(
    'builds the payload of docs/door-readers.md for $case',
    async ({ payload }) => {
      expect(await signPayload(card, parsePayload(payload).windowIndex)).toBe(payload);
    },
  );
});

describe('isCredentialUsable', () => {
  it.each([
    { deviceTime: '2027-01-08T18:29:59Z', clockOffsetMs: 0, expected: true },
    { deviceTime: '2027-01-08T18:30:00Z', clockOffsetMs: 0, expected: false },
    { deviceTime: '2027-01-08T18:30:00Z', clockOffsetMs: -10_000, expected: true },
    { deviceTime: '2027-01-08T16:59:59Z', clockOffsetMs: 0, expected: false },
  ])(
    'returns $expected at $deviceTime with an offset of $clockOffsetMs ms',
    ({ deviceTime, clockOffsetMs, expected }) => {
      expect(isCredentialUsable({ ...card, clockOffsetMs }, new Date(deviceTime))).toBe(expected);
    },
  );
});
