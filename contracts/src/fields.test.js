import { describe, expect, it } from 'vitest';
import {
  buildCalendarDateField,
  buildIdListField,
  buildInstantField,
  buildIntegerField,
  buildListField,
  buildTextField,
} from './fields.js';

describe('buildTextField', () => {
  const field = buildTextField({ maxLength: 3 });

  it('trims surrounding whitespace', () => {
    expect(field.validateSync('  abc ')).toBe('abc');
  });

  it('maps blank text to null', () => {
    expect(field.validateSync('   ')).toBeNull();
  });

  it('counts a multi-code-point emoji as one character', () => {
    expect(field.isValidSync('👨‍👩‍👧‍👦'.repeat(3))).toBe(true);
  });

  it.each([
    [30, true],
    [31, false],
  ])('given %i consecutive combining marks, reports valid as %s', (markCount, isValid) => {
    expect(field.isValidSync(`a${'\u0316'.repeat(markCount)}`)).toBe(isValid);
  });

  it('does not normalize a rejected run of combining marks', () => {
    const text = `a${'\u0301\u0316'.repeat(100)}`;

    expect(field.cast(text, { assert: false })).toBe(text);
  });

  it.each([
    ['text over maxLength', 'abcd'],
    ['an unbounded emoji sequence', `👩${'\u200d👩'.repeat(100)}`],
    ['a NUL character', 'a\0'],
    ['an unpaired surrogate', '\uD800'],
    ['a number', 12],
    ['an object with a toString property', { toString: 1 }],
  ])('rejects %s', (_description, value) => {
    expect(field.isValidSync(value)).toBe(false);
  });
});

describe('buildListField', () => {
  it('reports no item past the first one over maxCount', () => {
    const field = buildListField(buildInstantField(), { maxCount: 2, message: 'Too many.' });

    const validateList = () => field.validateSync(Array(1000).fill(0), { abortEarly: false });

    expect(validateList).toThrow('4 errors occurred');
  });
});

describe('buildIntegerField', () => {
  const field = buildIntegerField({ min: 1, max: 10 });

  it('parses digits typed into a form', () => {
    expect(field.validateSync(' 7 ')).toBe(7);
  });

  it.each([0, 11, 1.5, '1e1', true])('rejects %j', (value) => {
    expect(field.isValidSync(value)).toBe(false);
  });
});

describe('buildInstantField', () => {
  it('applies the offset of an ISO 8601 string', () => {
    expect(buildInstantField().validateSync('2027-01-08T12:00:00-05:00')).toEqual(
      new Date('2027-01-08T17:00:00Z'),
    );
  });

  it.each(['2027-01-08T12:00:00', '2027-02-30T12:00:00Z', 1_800_000_000_000])('rejects %j', (value) => {
    expect(buildInstantField().isValidSync(value)).toBe(false);
  });
});

describe('buildCalendarDateField', () => {
  it('rejects a day that does not exist', () => {
    expect(buildCalendarDateField().isValidSync('2027-02-29')).toBe(false);
  });
});

describe('buildIdListField', () => {
  it('rejects the same id in two letter cases', () => {
    const id = 'abcdefab-0000-4000-8000-000000000000';
    const field = buildIdListField({ maxCount: 2, maxCountMessage: 'Too many.' });

    expect(field.isValidSync([id, id.toUpperCase()])).toBe(false);
  });
});
