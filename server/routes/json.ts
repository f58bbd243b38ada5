import { gunzipSync, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

export interface CompressedJson {
  gzip: Buffer;
}

/** For a large response that is cached, so that it is serialized and compressed only once. */
export function compressJson(value: object): CompressedJson {
  return { gzip: gzipSync(JSON.stringify(value)) };
}

/** Sends JSON that is already serialized as UTF-8. */
export function sendJson(reply: FastifyReply, json: Buffer): void {
  reply.type('application/json; charset=utf-8').send(json);
}

export function sendCompressedJson(reply: FastifyReply, { gzip }: CompressedJson): void {
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  reply.header('vary', 'accept-encoding');
  if (acceptsGzip) reply.header('content-encoding', 'gzip');
  sendJson(reply, acceptsGzip ? gzip : gunzipSync(gzip));
}
