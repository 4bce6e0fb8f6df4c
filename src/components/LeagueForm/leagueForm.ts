import {
  convertToMinorUnits,
  convertToWholeUnits,
  isValidLeagueBuyIn,
  LEAGUE_NAME_MAX_LENGTH,
  MAX_LEAGUE_BUY_IN,
  MIN_LEAGUE_BUY_IN,
  type Currency,
} from '@homefelt/domain';
import { z } from 'zod';
import type { City, League } from '../../store/api/generated/leagues';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';
import { formatInteger } from '../../utils/formatCount';

const BUY_IN_RANGE_TEXT = `${MIN_LEAGUE_BUY_IN} to ${formatInteger(MAX_LEAGUE_BUY_IN)}`;

export const leagueFormSchema = z
  .object({
    name: createTextFieldSchema({
      minLength: 1,
      maxLength: LEAGUE_NAME_MAX_LENGTH,
      tooShortMessage: 'Give your league a name.',
    }),
    wholeBuyIn: z
      .string()
      .trim()
      .refine(
        text => /^\d+$/.test(text) && isValidLeagueBuyIn(Number(text), 0),
        `Enter a whole amount from ${BUY_IN_RANGE_TEXT}.`,
      ),
    currency: z.custom<Currency>(),
    city: z.custom<City>(),
    isPublic: z.boolean(),
  })
  .transform(({ name, wholeBuyIn, currency, city, isPublic }) => ({
    name,
    buyIn: convertToMinorUnits(Number(wholeBuyIn), currency),
    currency: currency.code,
    cityId: city.id,
    isPublic,
  }));

export type LeagueFormValues = z.input<typeof leagueFormSchema>;

/** The form's values as the server takes them. */
export type LeagueFields = z.output<typeof leagueFormSchema>;

export function toLeagueFormValues({
  name,
  buyIn,
  currency,
  city,
  isPublic,
}: League): LeagueFormValues {
  const wholeBuyIn = String(convertToWholeUnits(buyIn, currency));
  return { name, wholeBuyIn, currency, city, isPublic };
}
