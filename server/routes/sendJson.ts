import type { FastifyReply } from 'fastify';

/** Sends JSON that is already serialized as UTF-8. */
export function sendJson(reply: FastifyReply, json: Buffer): void {
  reply.type('application/json; charset=utf-8').send(json);
}
