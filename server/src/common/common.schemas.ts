import { z } from 'zod';

/** Lowercased, so that ids compare in code as they do in PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

/** An instant in UTC, as `Date.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

/** Any string that PostgreSQL can store: no NUL and no lone surrogate. */
export const storableTextSchema = z
  .string()
  .refine(
    text => !text.includes('\0') && text.isWellFormed(),
    'That text has characters that can’t be saved.',
  );

/** Text that a user typed. It is trimmed, and its length counts code points. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return storableTextSchema
    .trim()
    .refine(
      text => {
        const codePointCount = [...text].length;
        return codePointCount >= minLength && codePointCount <= maxLength;
      },
      `Use ${minLength} to ${maxLength.toLocaleString('en-US')} characters.`,
    )
    .meta({ minLength, maxLength });
}
