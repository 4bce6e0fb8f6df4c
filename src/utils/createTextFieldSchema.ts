import { z } from 'zod';

interface TextFieldRules {
  minLength?: number;
  maxLength: number;
  tooShortMessage?: string;
}

/** Like the server, trims the text and counts its code points. */
export function createTextFieldSchema({
  minLength = 0,
  maxLength,
  tooShortMessage = `Use at least ${minLength} characters.`,
}: TextFieldRules): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length >= minLength, tooShortMessage)
    .refine(
      text => [...text].length <= maxLength,
      `Use at most ${maxLength} characters.`,
    );
}
