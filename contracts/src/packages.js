import { object } from 'yup';
import { buildEnumField, buildIdField, buildSearchField, buildTextField } from './fields.js';
import { pageQuerySchema } from './pagination.js';

const MAX_CARRIER_LENGTH = 60;
const MAX_STORAGE_LOCATION_LENGTH = 60;
const MAX_COLLECTOR_NAME_LENGTH = 100;

export const packageSchema = object({
  unitId: buildIdField().required('Choose the unit it is for.'),
  carrier: buildTextField({ maxLength: MAX_CARRIER_LENGTH }).required('Choose who delivered it.'),
  storageLocation: buildTextField({ maxLength: MAX_STORAGE_LOCATION_LENGTH }).default(null),
  photoId: buildIdField().default(null),
});

/** `collectorId` names one of the recipients. Anyone else is recorded by `collectorName`. */
export const packageCollectionSchema = object({
  collectorId: buildIdField().default(null),
  collectorName: buildTextField({ maxLength: MAX_COLLECTOR_NAME_LENGTH })
    .default(null)
    .when('collectorId', { is: null, then: (field) => field.required('Enter who is collecting it.') }),
});

export const packageListQuerySchema = pageQuerySchema.shape({
  status: buildEnumField(['waiting', 'collected']).default('waiting'),
  search: buildSearchField(),
});
