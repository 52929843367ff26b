import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  alertSchema,
  deviceRegistrationSchema,
  isoTimeSchema,
  lineSchema,
  outageSchema,
  predictionSchema,
  segmentPerformanceSchema,
  stationSchema,
  timetableSchema,
  trainPositionSchema,
} from '@pylon/core';
import * as z from 'zod';
import packageJson from '../package.json';
import { devicePathSchema, predictionsQuerySchema, segmentsQuerySchema, trainsQuerySchema } from './parameters';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem';

type Responses = Record<string, ResponseConfig>;

const ERROR_RESPONSE = { description: 'Error', content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } } };

const NO_CONTENT_RESPONSES: Responses = { 204: { description: 'Committed' }, default: ERROR_RESPONSE };

const healthSchema = z.object({ status: z.literal('ok') });

function describeResponses(schema: z.ZodType, headers?: z.ZodObject): Responses {
  return { 200: { description: 'OK', headers, content: { 'application/json': { schema } } }, default: ERROR_RESPONSE };
}

function describeLiveResponses(rowSchema: z.ZodType): Responses {
  const headers = z.object({ 'Feed-Observed-At': isoTimeSchema.describe('The time of the upstream data') });
  return describeResponses(z.array(rowSchema), headers);
}

const ROUTES: RouteConfig[] = [
  { method: 'get', path: '/stations', summary: 'List stations', responses: describeResponses(z.array(stationSchema)) },
  { method: 'get', path: '/lines', summary: 'List lines', responses: describeResponses(z.array(lineSchema)) },
  { method: 'get', path: '/timetable', summary: 'Get the timetable', responses: describeResponses(timetableSchema) },
  {
    method: 'get',
    path: '/predictions',
    summary: "List a station's live, then scheduled, trains",
    request: { query: predictionsQuerySchema },
    responses: describeLiveResponses(predictionSchema),
  },
  {
    method: 'get',
    path: '/trains',
    summary: 'List the trains in passenger service',
    request: { query: trainsQuerySchema },
    responses: describeLiveResponses(trainPositionSchema),
  },
  {
    method: 'get',
    path: '/segments',
    summary: 'List the typical and current times between stations',
    request: { query: segmentsQuerySchema },
    responses: describeLiveResponses(segmentPerformanceSchema),
  },
  { method: 'get', path: '/alerts', summary: 'List service alerts', responses: describeLiveResponses(alertSchema) },
  {
    method: 'get',
    path: '/outages',
    summary: 'List elevator and escalator outages',
    responses: describeLiveResponses(outageSchema),
  },
  {
    method: 'put',
    path: '/devices/{deviceId}',
    summary: 'Register a device and its tracking session',
    request: {
      params: devicePathSchema,
      body: { required: true, content: { 'application/json': { schema: deviceRegistrationSchema } } },
    },
    responses: NO_CONTENT_RESPONSES,
  },
  {
    method: 'delete',
    path: '/devices/{deviceId}',
    summary: 'Unregister a device',
    request: { params: devicePathSchema },
    responses: NO_CONTENT_RESPONSES,
  },
  { method: 'get', path: '/health/live', summary: 'Check liveness', responses: describeResponses(healthSchema) },
  { method: 'get', path: '/health/ready', summary: 'Check readiness', responses: describeResponses(healthSchema) },
];

export function buildOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31(ROUTES.map(route => ({ type: 'route', route })));
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Pylon API', version: packageJson.version } });
}
