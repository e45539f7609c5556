import { describe, expect, it } from 'vitest';
import { expandUnitLayout, unitLayoutSchema } from './units.js';

function listLabels(overrides) {
  const layout = unitLayoutSchema.validateSync({
    firstFloor: 1,
    lastFloor: 2,
    unitsPerFloor: 2,
    ...overrides,
  });
  return expandUnitLayout(layout).map((unit) => unit.label);
}

describe('expandUnitLayout', () => {
  it.each([
    ['floor_letter', ['1A', '1B', '2A', '2B']],
    ['floor_number', ['101', '102', '201', '202']],
    ['floor_hyphen_number', ['1-1', '1-2', '2-1', '2-2']],
    ['sequence', ['1', '2', '3', '4']],
  ])('formats labels with the pattern %s', (pattern, expectedLabels) => {
    expect(listLabels({ pattern })).toEqual(expectedLabels);
  });

  it('starts each label with the prefix', () => {
    expect(listLabels({ prefix: 'N-', unitsPerFloor: 1 })).toEqual(['N-1A', 'N-2A']);
  });

  it('omits floor 13 when skipsFloor13 is set', () => {
    expect(listLabels({ firstFloor: 12, lastFloor: 14, unitsPerFloor: 1, skipsFloor13: true })).toEqual([
      '12A',
      '14A',
    ]);
  });
});
