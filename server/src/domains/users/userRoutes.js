import { pageQuerySchema } from '@fanlight/contracts/pagination';
import {
  bulkApprovalSchema,
  invitationSchema,
  residentListQuerySchema,
  userAssignmentSchema,
  userListQuerySchema,
} from '@fanlight/contracts/users';
import { requireManager, requireStaff } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import * as approvalService from './approvalService.js';
import * as invitationService from './invitationService.js';
import * as suspensionService from './suspensionService.js';
import * as userAssignmentService from './userAssignmentService.js';
import * as userService from './userService.js';

export function registerUserRoutes(router, context) {
  router.get('/users', requireManager, async (request, response) => {
    response.json(await userService.listUsers(context, parseInput(userListQuerySchema, request.query)));
  });

  router.get('/users/residents', requireStaff, async (request, response) => {
    const query = parseInput(residentListQuerySchema, request.query);
    response.json(await userService.listResidents(context, query));
  });

  router.get('/users/approvals', requireManager, async (request, response) => {
    response.json(await approvalService.listApprovals(context, parseInput(pageQuerySchema, request.query)));
  });

  router.post('/users/approve', requireManager, async (request, response) => {
    const { userIds } = parseInput(bulkApprovalSchema, request.body);
    response.json(await approvalService.approveUsers(context, request.user, userIds));
  });

  router.post('/users/invitations', requireManager, async (request, response) => {
    const invitation = parseInput(invitationSchema, request.body);
    response.status(201).json(await invitationService.inviteUser(context, request.user, invitation));
  });

  router.get('/users/:id', requireManager, async (request, response) => {
    response.json(await userService.getUserWithKeyCard(context, request.params.id));
  });

  router.patch('/users/:id', requireManager, async (request, response) => {
    const changes = parsePartialInput(userAssignmentSchema, request.body);
    response.json(
      await userAssignmentService.updateUserAssignment(context, request.user, request.params.id, changes),
    );
  });

  router.post('/users/:id/approve', requireManager, async (request, response) => {
    response.json(await approvalService.approveUser(context, request.user, request.params.id));
  });

  router.post('/users/:id/reject', requireManager, async (request, response) => {
    await approvalService.rejectUser(context, request.user, request.params.id);
    response.status(204).end();
  });

  router.post('/users/:id/suspend', requireManager, async (request, response) => {
    response.json(await suspensionService.suspendUser(context, request.user, request.params.id));
  });

  router.post('/users/:id/reinstate', requireManager, async (request, response) => {
    response.json(await suspensionService.reinstateUser(context, request.user, request.params.id));
  });

  router.post('/users/:id/one-time-code', requireManager, async (request, response) => {
    response
      .status(201)
      .json(await invitationService.issueUserCode(context, request.user, request.params.id));
  });
}
