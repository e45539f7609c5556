import { describe, expect, it } from 'vitest';
import { parseUnitCsv } from './unitCsv.js';

const EXPECTED_UNITS = [
  { label: '1A', floor: 1 },
  { label: '12B', floor: 12 },
];

function parseText(text) {
  return parseUnitCsv(Buffer.from(text));
}

function buildCsv(rowCount) {
  return ['unit,floor', ...Array.from({ length: rowCount }, (_, index) => `U${index},1`)].join('\n');
}

describe('parseUnitCsv', () => {
  it.each([
    ['commas', 'unit,floor\n1A,1\n12B,12\n'],
    ['semicolons', 'unit;floor\n1A;1\n12B;12\n'],
    ['tabs', 'unit\tfloor\n1A\t1\n12B\t12\n'],
    ['a byte order mark', '\ufeff"unit",floor\n1A,1\n12B,12\n'],
    ['CRLF line ends', 'unit,floor\r\n1A,1\r\n12B,12\r\n'],
    ['CR line ends', 'unit,floor\r1A,1\r12B,12\r'],
    ['mixed line ends', 'unit,floor\r\n1A,1\n12B,12'],
    ['a title above the header', 'The Alder, units, 2027\n\nunit;floor\n1A;1\n12B;12\n'],
    ['a sep= line', 'sep=;\nunit;floor\n1A;1\n12B;12\n'],
    ['blank rows', '\nunit,floor\n\n1A,1\n,\n  \n12B,12\n,\n'],
    ['extra columns', 'wing,unit,notes,floor\nN,1A,"Bright,\nquiet",1\nS,12B,,12\n'],
    ['headers in any case', 'UNIT,Floor\n1A,1\n12B,12\n'],
    ['headers in any order', 'floor,unit\n1,1A\n12,12B\n'],
    ['a label header', 'label,floor\n1A,1\n12B,12\n'],
    ['punctuated headers', 'Unit #,Floor no.\n1A,1\n12B,12\n'],
    ['padded cells', ' unit , floor \n 1A ,\u00a01\n12B\u200b, 12 \n'],
    ['quoted cells', '"unit","floor"\n"1A","1"\n"12B","12"\n'],
    ['decimal floors', 'unit;floor\n1A;1,0\n12B;12.00\n'],
    ['ordinal floors', 'unit,floor\n1A,1st\n12B,12th\n'],
    ['a repeated header', 'unit,floor\n1A,1\nunit,floor\n12B,12\n'],
    ['a repeated unit', 'unit,floor\n1A,1\n1a,1\n12B,12\n'],
    ['a totals row', 'unit,floor\n1A,1\n12B,12\nTotal,13\n'],
  ])('reads a file with %s', (_description, text) => {
    expect(parseText(text)).toMatchObject({ units: EXPECTED_UNITS, errors: [] });
  });

  it.each(['007', '3E2', '1.10', 'TRUE', 'Café 1'])('keeps the label %s as text', (label) => {
    expect(parseText(`unit,floor\n${label},1`).units).toMatchObject([{ label }]);
  });

  it('reads a typographic minus sign', () => {
    expect(parseText('unit,floor\nB1,\u22121').units).toMatchObject([{ floor: -1 }]);
  });

  it.each([
    [',2', 'The unit is missing.'],
    ['2A', 'The floor is missing.'],
    ['2A,top', 'The floor is “top”. Enter a whole number from -20 to 999.'],
    ['2A,2.5', 'The floor is “2.5”. Enter a whole number from -20 to 999.'],
    ['1A,2', 'Row 2 puts 1A on floor 1, not 2.'],
  ])('reports the invalid row "%s"', (rowText, expectedMessage) => {
    expect(parseText(`unit,floor\n1A,1\n${rowText}`).errors).toEqual([{ row: 3, message: expectedMessage }]);
  });

  it('counts skipped rows in a row number', () => {
    expect(parseText('Title\n\nunit,floor\n\n2A,top').errors).toMatchObject([{ row: 5 }]);
  });

  it.each([
    ['Latin-1 text', Buffer.from('unit,floor\nCafé,1', 'latin1')],
    ['UTF-16 text', Buffer.from('\ufeffunit,floor\n1A,1', 'utf16le')],
    ['a long run of combining marks', Buffer.from(`unit,floor\n1A,1${'\u0316'.repeat(100)}`)],
    ['a ZIP archive', Buffer.from('PK\x03\x04\x14\0\0\0')],
  ])('explains how to save the file when given %s', (_description, buffer) => {
    expect(() => parseUnitCsv(buffer)).toThrow('pick “CSV UTF-8”');
  });

  it.each([
    ['no content', '', 'This file is empty.'],
    ['no header', '1A,1\n1B,1', 'could not find the headings'],
    ['no data rows', 'unit,floor\n', 'no units below its headings'],
    ['two tables side by side', 'unit,floor,unit,floor\n1A,1,2A,2', 'more than one unit or floor column'],
    ['an unclosed quote', 'unit,floor,notes\n1A,1,"Corner\n1B,1,', 'Row 2 has a quotation mark'],
  ])('rejects a file with %s', (_description, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });

  it('accepts 10,000 rows', () => {
    expect(parseText(buildCsv(10_000)).units).toHaveLength(10_000);
  });

  it('rejects 10,001 rows', () => {
    expect(() => parseText(buildCsv(10_001))).toThrow('more than 10,000 rows');
  });
});
