import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildChargesCsv } from './chargesCsv.js';

const ENTRY = {
  bookingId: 'booking-1',
  bookingStart: new Date('2027-01-10T23:00Z'),
  createdAt: new Date('2027-01-08T17:00Z'),
  payerName: 'Maya Chen',
  unitLabel: '12B',
  description: 'Roof terrace',
  amountCents: 4000,
  currency: 'USD',
};

function exportRow(overrides) {
  return Papa.parse(buildChargesCsv([{ ...ENTRY, ...overrides }], 'UTC'), { header: true }).data[0];
}

describe('buildChargesCsv', () => {
  it('starts with a byte order mark', () => {
    expect(buildChargesCsv([], 'UTC')).toMatch(/^\uFEFFDate,Type,/);
  });

  it('keeps ordinary text as it was typed', () => {
    const payerName = 'Zoë "Z" Martínez-Lee, Jr.';

    expect(exportRow({ payerName }).Resident).toBe(payerName);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1+2', "'-1+2"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['\t=1', "' =1"],
    ['=1+1\nsecond line', "'=1+1 second line"],
    ['first line\r\n=1+1', 'first line =1+1'],
    ['name;=1+1', "name;'=1+1"],
  ])('escapes the formula in %j', (text, expectedCell) => {
    expect(exportRow({ payerName: text, description: text })).toMatchObject({
      Resident: expectedCell,
      Amenity: expectedCell,
    });
  });

  it('writes a refund as a negative number', () => {
    expect(exportRow({ amountCents: -1250 })).toMatchObject({ Type: 'Refund', Amount: '-12.50' });
  });

  it('keeps a numeric unit label as text', () => {
    expect(exportRow({ unitLabel: '3E2' }).Account).toBe('Unit 3E2');
  });
});
