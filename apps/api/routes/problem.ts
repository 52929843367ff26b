import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

/** RFC 9457 problem details. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.number().int(),
  detail: z.string(),
  parameter: z.string().optional().describe('The query, path or body parameter that is invalid'),
});

/** An error whose message is safe to send to the client. Its `cause` is only logged. */
export class HttpError extends Error {
  readonly status: number;
  readonly parameter: string | undefined;

  constructor(status: number, message: string, options: { parameter?: string; cause?: unknown } = {}) {
    super(message, options);
    this.status = status;
    this.parameter = options.parameter;
  }
}

export function createParameterError(parameter: string, reason: string): HttpError {
  return new HttpError(400, `${parameter}: ${reason}`, { parameter });
}

/** Express and its body parser give this shape to the errors that a client causes. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  // Their messages quote the request, so they are neither sent nor logged.
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) return new HttpError(413, 'The request body is too large');
  if (clientError) return new HttpError(clientError.status, 'The request path or JSON body cannot be decoded');
  return new HttpError(500, 'The server failed to answer the request', { cause: error });
}

function sendProblem(response: Response, { status, message, parameter }: HttpError): void {
  response.status(status).type(PROBLEM_CONTENT_TYPE).set('Cache-Control', 'no-store');
  response.json({ title: STATUS_CODES[status], status, detail: message, parameter });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const httpError = convertToHttpError(error);
    if (httpError.cause) logger.error({ err: httpError.cause }, httpError.message);
    sendProblem(response, httpError);
  };
}
