import { expandUnitLayout } from '@fanlight/contracts/units';
import { isForeignKeyViolation, isUniqueViolation } from '../../db/databaseErrors.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import * as unitQueries from './unitQueries.js';

const UNIT_NOT_FOUND_MESSAGE = 'That unit no longer exists.';

class DuplicateLabelError extends ConflictError {
  constructor(label) {
    const message = `There is already a unit ${label}.`;
    super('unit_label_taken', message, { label: message });
  }
}

/** Resolves the `unitId` of a request body to `{ id, label, floor, residentIds }`, and blocks its deletion. */
export async function resolveUnit(transaction, unitId) {
  const unit = await unitQueries.findUnitWithResidents(transaction, unitId);
  if (!unit) {
    throw new ValidationError({ unitId: `${UNIT_NOT_FOUND_MESSAGE} Choose another.` });
  }
  return unit;
}

export async function listUnits({ pool }, { search, ...page }) {
  const [unitPage, counts] = await Promise.all([
    unitQueries.listUnits(pool, { search, page }),
    page.cursor || search ? undefined : unitQueries.countUnits(pool),
  ]);
  return { ...unitPage, counts };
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

export async function updateUnit({ pool }, unitId, changes) {
  const unit = await unitQueries.updateUnit(pool, unitId, changes).catch((error) => {
    throw isUniqueViolation(error, 'units_label_key') ? new DuplicateLabelError(changes.label) : error;
  });
  if (!unit) {
    throw new NotFoundError(UNIT_NOT_FOUND_MESSAGE);
  }
  return unit;
}

export async function deleteUnit({ pool }, unitId) {
  const deletedCount = await unitQueries.deleteUnit(pool, unitId).catch((error) => {
    throw isForeignKeyViolation(error)
      ? new ConflictError('unit_in_use', 'This unit has residents or past records, so it cannot be deleted.')
      : error;
  });
  if (deletedCount === 0) {
    throw new NotFoundError(UNIT_NOT_FOUND_MESSAGE);
  }
}
