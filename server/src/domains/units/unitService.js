import { ValidationError } from '../../errors.js';
import * as unitQueries from './unitQueries.js';

/** Resolves the `unitId` of a request body to `{ id, label, floor, residentIds }`, and blocks its deletion. */
export async function resolveUnit(transaction, unitId) {
  const unit = await unitQueries.findUnitWithResidents(transaction, unitId);
  if (!unit) {
    throw new ValidationError({ unitId: 'That unit no longer exists. Choose another.' });
  }
  return unit;
}

export function listUnits({ pool }, { search, ...page }) {
  return unitQueries.listUnits(pool, { search, page });
}
