import {
  convertToMinorUnits,
  convertToWholeUnits,
  type Currency,
  isValidLeagueBuyIn,
} from '@homefelt/domain';
import type { EntityManager } from 'typeorm';
import { Session } from '../sessions/session.entity.js';
import { getCurrencyOption } from './currencies.js';
import { toCurrency } from './currency.schemas.js';
import type { League } from './league.entity.js';
import {
  CurrencyLockedException,
  InvalidBuyInException,
} from './league.exceptions.js';
import type { EditLeagueRequest } from './league.schemas.js';

type Stakes = Pick<League, 'buyIn' | 'currencyCode' | 'currencyExponent'>;

export function createStakes(buyIn: number, currency: Currency): Stakes {
  if (!isValidLeagueBuyIn(buyIn, currency.exponent)) {
    throw new InvalidBuyInException();
  }
  return {
    buyIn,
    currencyCode: currency.code,
    currencyExponent: currency.exponent,
  };
}

/** A new `currency` without a `buyIn` keeps the number of whole units. Requires `lockLeague`. */
export async function getEditedStakes(
  manager: EntityManager,
  league: League,
  { buyIn, currency: currencyCode = league.currencyCode }: EditLeagueRequest,
): Promise<Stakes> {
  if (currencyCode === league.currencyCode) {
    return createStakes(buyIn ?? league.buyIn, toCurrency(league));
  }
  if (await manager.existsBy(Session, { leagueId: league.id })) {
    throw new CurrencyLockedException();
  }
  const currency = getCurrencyOption(currencyCode);
  const wholeUnits = convertToWholeUnits(league.buyIn, toCurrency(league));
  return createStakes(
    buyIn ?? convertToMinorUnits(wholeUnits, currency),
    currency,
  );
}
