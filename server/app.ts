import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, LogController } from 'fastify';
import {
  SCAN_ERROR_HTTP_STATUS,
  SCAN_LIMITS,
  SCAN_PATH,
  type ScanErrorCode,
  scanRequestSchema,
  type ScanResponse,
} from '../lib/scan/contract';
import { logFailure } from './errors';
import { processScan, type ScanDependencies } from './processScan';
import { runWithTimeout } from './timeout';

/** From the first byte of a request. The app's own timeout is 60 s. */
const RESPONSE_TIMEOUT_MS = 50_000;
const RETRY_AFTER_SECONDS = 3;

export type HttpOptions = {
  requestsPerMinute: number;
  isLoggingEnabled: boolean;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  corsOrigin?: string;
};

function getHttpStatus({ status, error }: ScanResponse): number {
  if (error) return SCAN_ERROR_HTTP_STATUS[error];
  return status === 'processing' ? 202 : 200;
}

function sendResponse(reply: FastifyReply, response: ScanResponse): FastifyReply {
  const { status, error, reader } = response;
  const isRetryExpected = status === 'processing' || error === 'busy';
  if (isRetryExpected && !reply.hasHeader('retry-after')) reply.header('retry-after', RETRY_AFTER_SECONDS);
  // During shutdown, a kept-alive connection would delay the exit until its idle timeout.
  if (!reply.server.server.listening) reply.header('connection', 'close');
  reply.log.info({ status, error, reader, durationMs: Math.round(reply.elapsedTime) }, 'Request completed');
  return reply.code(getHttpStatus(response)).send(response);
}

/** For errors that Fastify and its plugins raise before the handler runs. */
function getErrorCode({ statusCode = 500 }: FastifyError): ScanErrorCode {
  if (statusCode === SCAN_ERROR_HTTP_STATUS.too_large) return 'too_large';
  if (statusCode === SCAN_ERROR_HTTP_STATUS.busy) return 'busy';
  return statusCode < 500 ? 'bad_request' : 'unavailable';
}

function refuseRequest(reply: FastifyReply, error: ScanErrorCode): FastifyReply {
  return sendResponse(reply, { jobId: null, status: 'failed', result: null, error });
}

export async function createApp(dependencies: ScanDependencies, options: HttpOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.isLoggingEnabled,
    // The default request log contains the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: SCAN_LIMITS.maxRequestBytes,
    requestTimeout: RESPONSE_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
  });
  if (options.corsOrigin) await app.register(cors, { origin: options.corsOrigin, exposedHeaders: 'retry-after' });
  await app.register(rateLimit, { max: options.requestsPerMinute, timeWindow: '1 minute' });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const code = getErrorCode(error);
    if (code === 'unavailable') logFailure(request.log, 'Request', error);
    // Fastify would close the connection, and a client that is still uploading would never see the response.
    if (code === 'too_large') reply.removeHeader('connection');
    return refuseRequest(reply, code);
  });

  app.post(SCAN_PATH, async (request, reply) => {
    const parsed = scanRequestSchema.safeParse(request.body);
    if (!parsed.success) return refuseRequest(reply, 'bad_request');
    // A client that has disconnected cannot receive the result, so its job is aborted and not charged.
    const connection = new AbortController();
    reply.raw.once('close', () => connection.abort());
    const response = await runWithTimeout(RESPONSE_TIMEOUT_MS - reply.elapsedTime, connection.signal, (signal) =>
      processScan(parsed.data, { ...dependencies, signal, log: request.log }),
    );
    return sendResponse(reply, response);
  });
  return app;
}
