import { ValidationError } from '../../errors.js';
import { parseUnitCsv } from './unitCsv.js';
import * as unitQueries from './unitQueries.js';

const MAX_LISTED_ROW_COUNT = 100;

/** The counts cover the whole file, and each list holds its first MAX_LISTED_ROW_COUNT entries. */
function buildImportReport({ units, errors }, isNewUnit) {
  const newUnits = units.filter(isNewUnit);
  const existingUnits = units.filter((unit) => !isNewUnit(unit));
  return {
    newCount: newUnits.length,
    existingCount: existingUnits.length,
    errorCount: errors.length,
    newUnits: newUnits.slice(0, MAX_LISTED_ROW_COUNT),
    existingUnits: existingUnits.slice(0, MAX_LISTED_ROW_COUNT),
    errors: errors.slice(0, MAX_LISTED_ROW_COUNT),
  };
}

export async function previewUnitImport({ pool }, fileBuffer) {
  const parsedFile = parseUnitCsv(fileBuffer);
  const labels = parsedFile.units.map((unit) => unit.label);
  const existingLabels = new Set(await unitQueries.listExistingLabels(pool, labels));
  return buildImportReport(parsedFile, (unit) => !existingLabels.has(unit.label));
}

/** Adds every new unit in one statement, or none when any row has an error. Existing units keep their floors. */
export async function importUnits({ pool }, fileBuffer) {
  const parsedFile = parseUnitCsv(fileBuffer);
  const [firstError] = parsedFile.errors;
  if (firstError) {
    throw new ValidationError({ file: `Nothing was imported. Row ${firstError.row}: ${firstError.message}` });
  }
  const insertedUnits = await unitQueries.insertMissingUnits(pool, parsedFile.units);
  const insertedLabels = new Set(insertedUnits.map((unit) => unit.label));
  return buildImportReport(parsedFile, (unit) => insertedLabels.has(unit.label));
}
