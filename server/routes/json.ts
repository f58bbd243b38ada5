import { gzipSync } from 'node:zlib';
import type { FastifyReply, RouteShorthandOptions } from 'fastify';

/**
 * Required on a route that sends the result of `compressJson`. A payload of any size then goes out
 * as it is, or decompressed when the client does not accept gzip.
 */
export const PRECOMPRESSED_ROUTE: RouteShorthandOptions = {
  compress: { threshold: 0, syncThreshold: Infinity, inflateIfDeflated: true },
};

/** For a large response that is cached, so that it is serialized and compressed only once. */
export function compressJson(value: object): Buffer {
  return gzipSync(JSON.stringify(value));
}

/** Sends UTF-8 JSON, or the result of `compressJson`. */
export function sendJson(reply: FastifyReply, json: Buffer): void {
  reply.type('application/json; charset=utf-8').send(json);
}
