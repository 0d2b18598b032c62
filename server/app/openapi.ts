import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { AnyObjectSchema } from 'yup';
import { allRoutes } from '../../core/contract/all-routes';
import type { Route } from '../../core/contract/route';

const json = (schema: object): object => ({ 'application/json': { schema } });

function queryParameters(query: AnyObjectSchema): object[] {
  const { properties = {}, required = [] } = convertSchema(query);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function requestBody(body: AnyObjectSchema, isUpload?: true): object {
  const schema = convertSchema(body);
  if (!isUpload) {
    return { content: json(schema) };
  }
  const properties = {
    ...schema.properties,
    file: { type: 'string', format: 'binary' },
  };
  return {
    content: {
      'multipart/form-data': {
        schema: { ...schema, properties, required: ['file'] },
      },
    },
  };
}

function operation(operationId: string, route: Route): object {
  const pathParameters = [...route.path.matchAll(/:(\w+)/g)].map(
    ([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    }),
  );
  return {
    operationId,
    summary: route.summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...pathParameters,
      ...(route.query ? queryParameters(route.query) : []),
    ],
    requestBody: route.body && requestBody(route.body, route.upload),
    responses: {
      [route.status ?? 200]: {
        description: 'Success',
        content:
          route.status === 204
            ? undefined
            : { [route.reply.fileType ?? 'application/json']: {} },
      },
      default: {
        description: 'A refusal',
        content: json({ $ref: '#/components/schemas/Refusal' }),
      },
    },
  };
}

export function openApiDocument(serverUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(allRoutes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Janitorial Staff Management', version: '1' },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: {
        Refusal: {
          type: 'object',
          required: ['code', 'message'],
          properties: {
            code: { type: 'string' },
            message: { type: 'string' },
            details: { type: 'object' },
          },
        },
      },
    },
  };
}
