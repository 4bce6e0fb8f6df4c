import type { ValueTransformer } from 'typeorm';

/** pg returns `bigint` as a string. Stored amounts stay far below `Number.MAX_SAFE_INTEGER`. */
export const bigintTransformer: ValueTransformer = {
  to: (value: unknown) => value,
  from: (value: string | null) => (value === null ? null : Number(value)),
};
