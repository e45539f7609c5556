import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import Papa from 'papaparse';

// Without it, Excel reads the file in a legacy encoding and garbles accents.
const BYTE_ORDER_MARK = '\uFEFF';
const COLUMN_NAMES = [
  'Date',
  'Type',
  'Account',
  'Resident',
  'Amenity',
  'Booked for',
  'Amount',
  'Currency',
  'Booking ID',
];
// In some locales Excel splits a line at semicolons, so a cell can also begin after one.
const FORMULA_START_PATTERN = /(^|;)(?=[\s"]*[=+\-@＝＋－＠])/g;

/** Joins the lines of a user's text, and puts an apostrophe before anything that could start a formula. */
function escapeCellText(text) {
  return text.replace(/\s+/g, ' ').replace(FORMULA_START_PATTERN, "$1'");
}

export function buildChargesCsv(entries, timeZone) {
  const formatLocalTime = (instant) => format(instant, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) });
  const rows = entries.map((entry) => [
    formatLocalTime(entry.createdAt),
    entry.amountCents > 0 ? 'Charge' : 'Refund',
    // The prefix stops a spreadsheet from reading the labels 007 and 3E2 as numbers.
    escapeCellText(`Unit ${entry.unitLabel}`),
    escapeCellText(entry.payerName),
    escapeCellText(entry.description),
    formatLocalTime(entry.bookingStart),
    (entry.amountCents / 100).toFixed(2),
    entry.currency,
    entry.bookingId,
  ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMN_NAMES, ...rows])}\r\n`;
}
