import { type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';
import type { Settings } from './settings';

export interface LogStream {
  write(line: string): void;
}

/** Keeps the type, code and stack frames. The message is dropped: it may quote a request. */
function serializeError(error: Error & { code?: string }) {
  const messageLineCount = String(error.message).split('\n').length;
  const frames = error.stack?.split('\n').slice(messageLineCount) ?? [];
  return { type: error.name, message: error.code ?? '', stack: frames.join('\n') };
}

/** Replaces the two warnings that quote the URL even when request logging is disabled. */
class PrivateLogController extends LogController {
  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'Reply was already sent');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ req: request }, 'Headers were already sent');
  }
}

/** Fastify options under which no URL, query string, sheet id or client address is logged. */
export function buildLoggingOptions(
  level: Settings['logLevel'],
  stream: LogStream | undefined,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new PrivateLogController({ disableRequestLogging: true }),
    logger: {
      level,
      stream,
      serializers: {
        req: request => ({ method: request.method, route: request.routeOptions?.url }),
        err: serializeError,
      },
    },
  };
}
