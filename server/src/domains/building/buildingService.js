import { ValidationError } from '../../errors.js';
import * as buildingQueries from './buildingQueries.js';
import { isKnownCurrency } from './settingOptions.js';

export function getBuilding({ pool }) {
  return buildingQueries.findBuilding(pool);
}

export async function getPublicBuilding(context) {
  const { name, deskPhone } = await getBuilding(context);
  return { name, deskPhone };
}

export function updateBuilding({ pool, clock }, settings) {
  if (!isKnownCurrency(settings.currency)) {
    throw new ValidationError({ currency: 'Choose a currency from the list.' });
  }
  return buildingQueries.updateBuilding(pool, { ...settings, now: clock.now() });
}

/** Returns the booleans `{ building, units, staff, amenities, reader }`, or null when complete or dismissed. */
export async function getSetupChecklist({ pool }) {
  const checklist = await buildingQueries.findSetupChecklist(pool);
  return checklist && Object.values(checklist).includes(false) ? checklist : null;
}

export function dismissSetupChecklist({ pool, clock }) {
  return buildingQueries.dismissSetupChecklist(pool, clock.now());
}
