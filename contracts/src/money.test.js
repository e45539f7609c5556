import { assert, integer, property } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney, parseAmountToCents } from './money.js';

describe('parseAmountToCents', () => {
  it.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    ['.99', 99],
    ['$1,200', 120_000],
    ['1.200,50 €', 120_050],
    ['1 200', 120_000],
  ])('parses %s as %i cents', (text, expectedCents) => {
    expect(parseAmountToCents(text)).toBe(expectedCents);
  });

  it.each(['', '$', '.', '-5', '1.200', '0,500', '1e3', 'ten'])('returns NaN for %j', (text) => {
    expect(parseAmountToCents(text)).toBeNaN();
  });

  it('inverts formatMoney', () => {
    assert(
      property(integer({ min: 0, max: 100_000_000 }), (cents) => {
        expect(parseAmountToCents(formatMoney(cents, 'USD'))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});
