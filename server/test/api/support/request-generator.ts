import { randomUUID } from 'node:crypto';
import { createSeededRandom, drawIndex } from '@homefelt/domain';
import { TEST_START_TIME } from '../../support/fake-clock.js';
import {
  formatPath,
  type JsonSchema,
  type Operation,
  resolveSchema,
} from './operations.js';

const SEED = 20_260_115;

const WRONG_TYPE_VALUES = [null, true, 'text', 7, [[]], { toString: 1 }];
const EXTREME_NUMBERS = [
  -1,
  0,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  Number.MAX_VALUE,
];
const EXTREME_TIMESTAMPS = [
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2026-02-30T00:00:00.000Z',
];
const UNUSUAL_STRINGS = [
  '',
  '   ',
  'ab\0cde',
  'ab\uD83Ccde',
  `%_\\'"`,
  '__proto__',
  'constructor',
];
/** Sort keys in the shapes that cursors have, with values that PostgreSQL refuses. */
const UNUSUAL_SORT_KEYS = [
  2 ** 31,
  Number.MAX_VALUE,
  '\0',
  '0000-00-00',
  { time: EXTREME_TIMESTAMPS[0], id: randomUUID() },
  { name: '\0', id: randomUUID() },
];

/** Values by field name. */
export type FieldValues = Record<string, unknown>;

export interface GeneratedRequest {
  url: string;
  body?: string;
}

function encodeParameter(value: unknown): string {
  return encodeURIComponent(
    typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value),
  );
}

function toRequest(operation: Operation, input: FieldValues): GeneratedRequest {
  const pathValues = new Map(Object.entries(Object(input.path)));
  const path = formatPath(operation, name =>
    encodeParameter(pathValues.get(name)),
  );
  const query = Object.entries(Object(input.query)).map(
    ([name, value]) => `${name}=${encodeParameter(value)}`,
  );
  return {
    url: `${path}?${query.join('&')}`,
    body: JSON.stringify(input.body),
  };
}

/** Derives requests that are valid except for one value, so that most of them pass the checks before that value's. */
export class RequestGenerator {
  private readonly random = createSeededRandom(SEED);

  constructor(
    private readonly ownValues: FieldValues,
    private readonly foreignValues: FieldValues,
  ) {}

  generateValidRequest(operation: Operation): GeneratedRequest {
    return toRequest(
      operation,
      this.generateObject(this.getInputSchema(operation)),
    );
  }

  generateInvalidRequests(operation: Operation): GeneratedRequest[] {
    return this.mutateProperties(this.getInputSchema(operation)).map(input =>
      toRequest(operation, input),
    );
  }

  private getInputSchema({ inputSchemas }: Operation): JsonSchema {
    return {
      type: 'object',
      properties: inputSchemas,
      required: Object.keys(inputSchemas),
    };
  }

  private pickValue<Value>(values: Value[]): Value {
    return values[drawIndex(values.length, this.random)];
  }

  private generateObject({
    properties = {},
    required = [],
  }: JsonSchema): FieldValues {
    return Object.fromEntries(
      required.map(name => [name, this.generateValue(properties[name], name)]),
    );
  }

  private generateValue(reference: JsonSchema, fieldName: string): unknown {
    const schema = this.pickValue(resolveSchema(reference));
    if (schema.enum) {
      return this.pickValue(schema.enum);
    }
    switch (schema.format ?? schema.type) {
      case 'object':
        return this.generateObject(schema);
      case 'array':
        return [];
      case 'boolean':
        return this.pickValue([true, false]);
      case 'date-time':
        return TEST_START_TIME;
      case 'uuid':
        return this.ownValues[fieldName] ?? randomUUID();
      case 'integer':
      case 'number':
        return this.ownValues[fieldName] ?? Math.max(1, schema.minimum ?? 1);
      default:
        return this.ownValues[fieldName] ?? 'a'.repeat(schema.minLength ?? 1);
    }
  }

  private mutateProperties(schema: JsonSchema): FieldValues[] {
    return Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      this.listMutations(property, name).map(value => ({
        ...this.generateObject(schema),
        [name]: value,
      })),
    );
  }

  private listMutations(reference: JsonSchema, fieldName: string): unknown[] {
    const mutations = resolveSchema(reference).flatMap(schema =>
      this.listSameTypeMutations(schema, fieldName),
    );
    return [this.pickValue(WRONG_TYPE_VALUES), ...mutations];
  }

  private listSameTypeMutations(
    schema: JsonSchema,
    fieldName: string,
  ): unknown[] {
    if (schema.enum) {
      return ['unlisted'];
    }
    if (fieldName === 'cursor') {
      return [
        '%',
        ...UNUSUAL_SORT_KEYS.map(sortKey =>
          Buffer.from(JSON.stringify(sortKey)).toString('base64url'),
        ),
      ];
    }
    switch (schema.format ?? schema.type) {
      case 'object':
        return this.mutateProperties(schema);
      case 'array':
        return this.listArrayMutations(
          schema.items ?? {},
          fieldName.replace(/s$/, ''),
        );
      case 'boolean':
        return [];
      case 'date-time':
        return EXTREME_TIMESTAMPS;
      case 'uuid':
        return this.listIdMutations(fieldName);
      case 'integer':
      case 'number':
        return EXTREME_NUMBERS;
      default:
        return [
          ...UNUSUAL_STRINGS,
          'ﷺ'.repeat(schema.maxLength ?? 500),
          'a'.repeat(5000),
        ];
    }
  }

  private listArrayMutations(
    itemSchema: JsonSchema,
    itemName: string,
  ): unknown[] {
    const item = this.generateValue(itemSchema, itemName);
    return [
      [item, item],
      ...this.listMutations(itemSchema, itemName).map(value => [value]),
    ];
  }

  /** A new row's `id` is tried with the id of every kind of existing row. */
  private listIdMutations(fieldName: string): unknown[] {
    const foreignIds = Object.entries(this.foreignValues)
      .filter(([name]) =>
        fieldName in this.foreignValues
          ? name === fieldName
          : name.endsWith('Id'),
      )
      .map(([, id]) => id);
    return [randomUUID(), this.ownValues.callerId, ...new Set(foreignIds)];
  }
}
