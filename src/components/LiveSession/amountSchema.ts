import {
  getEntryAmountError,
  parseAmount,
  type Currency,
  type EntryType,
} from '@homefelt/domain';
import { z } from 'zod';

/** Parses the field's text into minor units and adds `baseAmount`. */
export function createAmountSchema(
  type: EntryType,
  currency: Currency,
  baseAmount: number,
): z.ZodType<{ amount: number }, { amount: string }> {
  return z.object({
    amount: z.string().transform((text, context) => {
      const parsed = parseAmount(text, currency);
      if (!parsed.isValid) {
        context.addIssue(parsed.message);
        return z.NEVER;
      }
      const amount = baseAmount + parsed.amount;
      const message = getEntryAmountError(type, amount, currency);
      if (message) {
        context.addIssue(message);
      }
      return amount;
    }),
  });
}
