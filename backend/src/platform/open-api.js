import * as z from 'zod';
import { createDocument } from 'zod-openapi';
import { calls } from '@election-platform/contract/calls';

const Failure = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Failure' });

const jsonOf = (schema) => ({ 'application/json': { schema } });

function inputOf(call) {
  const path = z.object(Object.fromEntries(call.params.map((name) => [name, z.string()])));
  if (call.method === 'GET') return { requestParams: { path, query: call.input } };
  const content = call.upload
    ? { 'multipart/form-data': { schema: z.object({ ...call.input.shape, file: z.file() }) } }
    : jsonOf(call.input);
  return { requestParams: { path }, requestBody: { content } };
}

const paths = {};
for (const call of Object.values(calls)) {
  const path = call.path.replace(/:(\w+)/g, '{$1}');
  paths[path] ??= {};
  paths[path][call.method.toLowerCase()] = {
    operationId: call.name,
    summary: call.summary,
    description: Array.isArray(call.access) ? `Needs the role ${call.access.join(' or ')}.` : undefined,
    tags: [call.feature],
    security: call.access === 'public' ? [] : [{ token: [] }],
    ...inputOf(call),
    responses: {
      200: { description: 'Done', content: call.produces ? { [call.produces]: {} } : jsonOf(call.output) },
      default: { description: 'Refused or failed', content: jsonOf(Failure) },
    },
  };
}

export const document = JSON.stringify(
  createDocument({
    openapi: '3.1.0',
    info: { title: 'Election platform', version: '1' },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    paths,
  }),
);
