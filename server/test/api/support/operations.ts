import { readFileSync } from 'node:fs';
import type { AccessLevel } from '../../../src/auth/access.decorators.js';

export interface JsonSchema {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  minLength?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

interface OperationObject {
  'x-access'?: AccessLevel;
  parameters: {
    name: string;
    in: string;
    required: boolean;
    schema: JsonSchema;
  }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Operation {
  /** For example `GET /leagues/{leagueId}`. */
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: AccessLevel;
  /** Describes `{ path, query, body }`. */
  inputSchemas: Record<string, JsonSchema>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
}

const { paths, components }: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

/** Follows references, and returns each alternative of a union. */
export function resolveSchema(schema: JsonSchema): JsonSchema[] {
  if (schema.$ref) {
    return resolveSchema(
      components.schemas[schema.$ref.replace('#/components/schemas/', '')],
    );
  }
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  return alternatives ? alternatives.flatMap(resolveSchema) : [schema];
}

function getParameterSchema(
  operation: OperationObject,
  location: string,
): JsonSchema {
  const parameters = operation.parameters.filter(
    parameter => parameter.in === location,
  );
  return {
    type: 'object',
    properties: Object.fromEntries(
      parameters.map(({ name, schema }) => [name, schema]),
    ),
    required: parameters
      .filter(parameter => parameter.required)
      .map(parameter => parameter.name),
  };
}

function toOperation(
  path: string,
  method: string,
  operation: OperationObject,
): Operation {
  const body = operation.requestBody?.content['application/json'].schema;
  return {
    name: `${method.toUpperCase()} ${path}`,
    method: method as Operation['method'],
    path,
    access: operation['x-access'] ?? 'player',
    inputSchemas: {
      path: getParameterSchema(operation, 'path'),
      query: getParameterSchema(operation, 'query'),
      ...(body && { body }),
    },
  };
}

/** Every operation of `openapi.json`. */
export const OPERATIONS = Object.entries(paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) =>
      toOperation(path, method, operation),
    ),
);

export function formatPath(
  operation: Operation,
  getParameter: (name: string) => string,
): string {
  return operation.path.replace(/\{(\w+)\}/g, (_placeholder, name) =>
    getParameter(name),
  );
}
