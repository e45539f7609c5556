import { expandUnitLayout } from '@fanlight/contracts/units';
import { isForeignKeyViolation, isUniqueViolation } from '../../db/databaseErrors.js';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import * as unitQueries from './unitQueries.js';

class DuplicateLabelError extends ConflictError {
  constructor(label) {
    const message = `There is already a unit ${label}.`;
    super('unit_label_taken', message, { label: message });
  }
}

function assertUnitExists(unit) {
  if (!unit) {
    throw new NotFoundError('This unit no longer exists.');
  }
}

function serializeUnit({ labelLength, ...unit }) {
  return unit;
}

/** Resolves the `unitId` of a request body to `{ id, label, floor, residentIds }`, and blocks its deletion. */
export async function resolveUnit(transaction, unitId) {
  const unit = await unitQueries.findUnitWithResidents(transaction, unitId);
  if (!unit) {
    throw new ValidationError({ unitId: 'That unit no longer exists. Choose another.' });
  }
  return unit;
}

/** `counts` covers the whole building, so only the first page of an unfiltered list has it. */
export async function listUnits({ pool }, { search, ...page }) {
  const [unitPage, counts] = await Promise.all([
    unitQueries.listUnits(pool, { search, page }),
    page.cursor || search ? undefined : unitQueries.countUnits(pool),
  ]);
  return { ...mapPage(unitPage, serializeUnit), counts };
}

export async function createUnit({ pool }, input) {
  const [unit] = await unitQueries.insertMissingUnits(pool, [input]);
  if (!unit) {
    throw new DuplicateLabelError(input.label);
  }
  return unit;
}

export async function generateUnits({ pool }, layout) {
  const units = expandUnitLayout(layout);
  const newUnits = await unitQueries.insertMissingUnits(pool, units);
  return { newCount: newUnits.length, existingCount: units.length - newUnits.length };
}

export function updateUnit({ pool }, unitId, changes) {
  return runInTransaction(pool, async (transaction) => {
    const unit = await unitQueries.findUnitForUpdate(transaction, unitId);
    assertUnitExists(unit);
    const updatedUnit = { ...unit, ...changes };
    try {
      await unitQueries.updateUnitDetails(transaction, updatedUnit);
    } catch (error) {
      if (isUniqueViolation(error, 'units_label_key')) {
        throw new DuplicateLabelError(updatedUnit.label);
      }
      throw error;
    }
    return updatedUnit;
  });
}

export async function deleteUnit({ pool }, unitId) {
  try {
    assertUnitExists(await unitQueries.deleteUnit(pool, unitId));
  } catch (error) {
    if (isForeignKeyViolation(error)) {
      throw new ConflictError(
        'unit_in_use',
        'This unit has residents or past records, so it cannot be deleted.',
      );
    }
    throw error;
  }
}
