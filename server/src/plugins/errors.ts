import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { isTransientDatabaseError } from '../db/errors.ts';
import { ApiError, ERROR_CODES } from '../errors.ts';

export const errorResponseSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    details: z
      .object({
        field: z.string().optional(),
        reason: z.string().optional(),
        retryAfterSeconds: z.int().optional(),
      })
      .optional(),
  })
  .meta({ id: 'ErrorResponse' });

const issueParamsSchema = z.object({ params: z.object({ reason: z.string() }) });

function describeValidationError(error: FastifyError): ApiError {
  const issue = error.validation?.[0];
  const field = issue?.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
  const reason = issueParamsSchema.safeParse(issue?.params).data?.params.reason;
  return new ApiError('invalid_request', { message: `${field}: ${issue?.message}`, field, reason });
}

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return describeValidationError(error);
  if (isTransientDatabaseError(error)) return new ApiError('service_unavailable');

  const { code, statusCode = 500, message } = error;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('invalid_request', {
      message: 'The body exceeds the limit: 64 KB for JSON, 2 MB for CSV.',
      reason: 'body_too_large',
    });
  }
  return statusCode < 500 ? new ApiError('invalid_request', { message }) : new ApiError('internal_error');
}

/** Answers every failure, the framework's own included, as `{code, message, details?}`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(status).type('application/json').send({ code, message, details });
}

/** Answers a request that Node's HTTP parser refused, which no route or error handler sees. */
export function handleClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const body = JSON.stringify({
      code: 'invalid_request',
      message: `The HTTP request is malformed, too large or too slow (${error.code}).`,
    });
    const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
    socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  }
  socket.destroy();
}
