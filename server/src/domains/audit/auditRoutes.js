import { auditListQuerySchema } from '@fanlight/contracts/audit';
import { requireManager } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import * as auditService from './auditService.js';

export function registerAuditRoutes(router, context) {
  router.get('/audit-entries', requireManager, async (request, response) => {
    const query = parseInput(auditListQuerySchema, request.query);
    response.json(await auditService.listAuditEntries(context, query));
  });
}
