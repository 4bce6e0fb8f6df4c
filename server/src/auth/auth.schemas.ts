import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LENGTH } from '@homefelt/domain';
import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine(email => z.regexes.email.test(email), 'Enter a valid email address.')
  .meta({ format: 'email' });

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyCodeRequestSchema = z
  .object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) })
  .meta({ id: 'VerifyCodeRequest' });
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const credentialsSchema = z
  .object({ token: z.string(), userId: idSchema })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof credentialsSchema>;
