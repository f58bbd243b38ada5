import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

function sendError(reply: FastifyReply, { statusCode, code, message }: HttpError): void {
  reply.code(statusCode).type('application/json').send({ statusCode, code, message });
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode = 500, code = 'REQUEST_REFUSED', message } = error;
  if (statusCode < 500) return sendError(reply, new HttpError(statusCode, code, message));
  request.log.error({ req: request, err: error }, 'Request failed');
  sendError(reply, new HttpError(500, 'INTERNAL_ERROR', 'Internal server error'));
}

/** Replaces Fastify's default handler, which logs the URL. */
export function handleUnknownRoute(_request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, new HttpError(404, 'ROUTE_NOT_FOUND', 'No route has this method and path'));
}
