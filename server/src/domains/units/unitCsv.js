import { isStorableText } from '@fanlight/contracts/fields';
import { MAX_UNIT_BATCH_SIZE, unitSchema } from '@fanlight/contracts/units';
import Papa from 'papaparse';
import { ValidationError } from '../../errors.js';

const DELIMITERS = [',', ';', '\t'];
// In order of preference, as `normalizeHeading` returns them.
const LABEL_HEADINGS = ['unit', 'label', 'unitlabel', 'unitnumber', 'unitno', 'apartment', 'apt'];
const FLOOR_HEADINGS = ['floor', 'floornumber', 'floorno'];
const TOTAL_LABEL_PATTERN = /^\s*(grand |sub)?totals?:?\s*$/i;
const MAX_QUOTED_CELL_LENGTH = 20;
const NOT_UTF8_MESSAGE =
  'This file is not UTF-8 text. In your spreadsheet, choose Save As, pick “CSV UTF-8” and import that file.';

function rejectFile(message) {
  throw new ValidationError({ file: message });
}

function decodeUtf8(buffer) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(buffer);
  } catch {
    return rejectFile(NOT_UTF8_MESSAGE);
  }
}

function normalizeHeading(cell) {
  return cell.toLowerCase().replace(/[^\p{Letter}\d]/gu, '');
}

/** Returns `{ labelIndex, floorIndex }` when `cells` is a header row, and null otherwise. */
function findColumns(cells) {
  const headings = cells.map(normalizeHeading);
  const labelHeading = LABEL_HEADINGS.find((heading) => headings.includes(heading));
  const floorHeading = FLOOR_HEADINGS.find((heading) => headings.includes(heading));
  if (!labelHeading || !floorHeading) {
    return null;
  }
  const labelIndex = headings.indexOf(labelHeading);
  const floorIndex = headings.indexOf(floorHeading);
  if (headings.includes(labelHeading, labelIndex + 1) || headings.includes(floorHeading, floorIndex + 1)) {
    rejectFile('This file has more than one unit or floor column. Keep one of each.');
  }
  return { labelIndex, floorIndex };
}

/** The delimiter is the one that yields a header row. Papa Parse's own detection is misled by a title row. */
function readTable(text) {
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
    const rows = data.flatMap((cells, index) =>
      cells.join('').trim() ? { cells, rowNumber: index + 1 } : [],
    );
    const headerIndex = rows.findIndex((row) => findColumns(row.cells));
    if (headerIndex === -1) {
      continue;
    }
    if (errors.length > 0) {
      rejectFile(`Row ${errors[0].row + 1} has a quotation mark that is not closed properly.`);
    }
    const header = rows[headerIndex].cells;
    const columns = findColumns(header);
    // A report can repeat its header on every page and end with a row of totals.
    const dataRows = rows
      .slice(headerIndex + 1)
      .filter(
        ({ cells }) => cells.join() !== header.join() && !TOTAL_LABEL_PATTERN.test(cells[columns.labelIndex]),
      );
    return { columns, dataRows };
  }
  return rejectFile('We could not find the headings. Add a row with “Unit” and “Floor” above your units.');
}

/** Removes a spreadsheet's number formatting: `3.00`, `3,0`, `+3` and `3rd` become `3`, and `−1` becomes `-1`. */
function normalizeFloor(cell) {
  return cell
    .normalize('NFKC')
    .trim()
    .replace('\u2212', '-')
    .replace(/^\+?(-?\d+)(?:[.,]00?|st|nd|rd|th)?$/i, '$1');
}

function formatCellError(columnName, cell, message) {
  const text = cell.trim().slice(0, MAX_QUOTED_CELL_LENGTH);
  return text ? `The ${columnName} is “${text}”. ${message}` : `The ${columnName} is missing.`;
}

/** Returns `{ unit }` or `{ message }`. */
function parseRow(cells, { labelIndex, floorIndex }) {
  const label = cells[labelIndex] ?? '';
  const floor = cells[floorIndex] ?? '';
  try {
    return {
      unit: unitSchema.validateSync({ label, floor: normalizeFloor(floor) }, { disableStackTrace: true }),
    };
  } catch ({ path, message }) {
    return {
      message:
        path === 'floor' ? formatCellError('floor', floor, message) : formatCellError('unit', label, message),
    };
  }
}

function parseRows({ columns, dataRows }) {
  const unitsByKey = new Map();
  const errors = [];
  for (const { cells, rowNumber } of dataRows) {
    const { unit, message } = parseRow(cells, columns);
    if (!unit) {
      errors.push({ row: rowNumber, message });
      continue;
    }
    // A list with one row per resident repeats a unit, which is an error only when the floors differ.
    const key = unit.label.toLowerCase();
    const earlierUnit = unitsByKey.get(key);
    if (!earlierUnit) {
      unitsByKey.set(key, { ...unit, row: rowNumber });
    } else if (earlierUnit.floor !== unit.floor) {
      errors.push({
        row: rowNumber,
        message: `Row ${earlierUnit.row} puts ${unit.label} on floor ${earlierUnit.floor}, not ${unit.floor}.`,
      });
    }
  }
  return { units: [...unitsByKey.values()], errors };
}

/**
 * Returns `{ units: [{ label, floor, row }], errors: [{ row, message }] }`, with rows numbered as in a spreadsheet.
 * Throws a ValidationError for a file that cannot be read as a whole.
 */
export function parseUnitCsv(buffer) {
  const text = decodeUtf8(buffer);
  // NUL and long runs of combining marks are valid UTF-8, but occur in no text file.
  if (!isStorableText(text)) {
    rejectFile(NOT_UTF8_MESSAGE);
  }
  if (text.trim() === '') {
    rejectFile('This file is empty.');
  }
  const table = readTable(text.replace(/\r\n?/g, '\n'));
  if (table.dataRows.length === 0) {
    rejectFile('This file has no units below its headings.');
  }
  if (table.dataRows.length > MAX_UNIT_BATCH_SIZE) {
    rejectFile('This file has more than 10,000 rows. Split it and import each part.');
  }
  return parseRows(table);
}
