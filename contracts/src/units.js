import { buildSearchField } from './fields.js';
import { pageQuerySchema } from './pagination.js';

export const unitListQuerySchema = pageQuerySchema.shape({ search: buildSearchField() });
