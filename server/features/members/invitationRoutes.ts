import { idParamsSchema } from '@fanstead/domain/schemas/common';
import {
  acceptedInvitationSchema,
  invitationAcceptanceSchema,
  invitationCodeSchema,
  invitationPreviewSchema,
  invitationRequestSchema,
  invitationSchema,
} from '@fanstead/domain/schemas/member';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { countRequest, getIpAddress, limitFailures } from '../auth/rateLimits';
import type { RateLimits } from '../auth/rateLimits';
import { acceptInvitation, previewInvitation } from './invitationAcceptance';
import { findInvitations } from './invitationRepository';
import { cancelInvitation, inviteUser, resendInvitation } from './invitationService';

export function registerInvitationRoutes(app: HttpServer, context: ServerContext, rateLimits: RateLimits): void {
  app.get(
    '/invitations',
    {
      config: { permission: 'manage' },
      schema: { summary: 'List the pending and expired invitations', response: { 200: invitationSchema.array() } },
    },
    ({ companyId }) => findInvitations(context.database, companyId),
  );

  app.post(
    '/invitations',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Mail an invitation; it replaces an earlier one to the same address',
        body: invitationRequestSchema,
        response: { 201: invitationSchema },
      },
    },
    async (request, reply) => {
      await countRequest(request, rateLimits.invitationMail);
      return reply.status(201).send(await inviteUser(context, request.companyId, request.caller.id, request.body));
    },
  );

  app.post(
    '/invitations/:id/resend',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Mail an invitation again, with a new code and expiry',
        params: idParamsSchema,
        response: { 200: invitationSchema },
      },
    },
    async (request) => {
      await countRequest(request, rateLimits.invitationMail);
      return resendInvitation(context, request.companyId, request.params.id);
    },
  );

  app.delete(
    '/invitations/:id',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Cancel an invitation', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ companyId, params }, reply) => {
      await cancelInvitation(context, companyId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/invitation/preview',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Describe the invitation of a code without using it up',
        body: invitationCodeSchema,
        response: { 200: invitationPreviewSchema },
      },
    },
    (request) => limitFailures(request, rateLimits.codeEntry, () => previewInvitation(context, request.body.code)),
  );

  app.post(
    '/auth/invitation/accept',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Accept an invitation; a new user is also signed in',
        body: invitationAcceptanceSchema,
        response: { 200: acceptedInvitationSchema },
      },
    },
    (request) =>
      limitFailures(request, rateLimits.codeEntry, () =>
        acceptInvitation(context, request.body, getIpAddress(request)),
      ),
  );
}
