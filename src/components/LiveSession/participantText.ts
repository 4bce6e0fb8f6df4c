import {
  formatMoney,
  formatNet,
  type Currency,
  type Participant,
} from '@homefelt/domain';
import { getNetColor } from '../../theme/themeColor';
import { formatCount } from '../../utils/formatCount';
import type { Stat } from '../Layout/StatStrip';

const UNKNOWN_FIGURE = { value: '–', color: 'foregroundSubtle' } as const;

/** The In, Out and Net of a participant. */
export function listFigures(
  { status, buyInTotal, cashOut, net }: Participant,
  currency: Currency,
): Stat[] {
  const cashOutFigure =
    cashOut === null
      ? UNKNOWN_FIGURE
      : { value: formatMoney(cashOut, currency) };
  const netFigure =
    status === 'cashedOut'
      ? { value: formatNet(net, currency), color: getNetColor(net) }
      : UNKNOWN_FIGURE;
  return [
    { label: 'In', value: formatMoney(buyInTotal, currency) },
    { label: 'Out', ...cashOutFigure },
    { label: 'Net', ...netFigure },
  ];
}

export function describeStatus({ status, rebuyCount }: Participant): string {
  if (status === 'cashedOut') {
    return 'Cashed out';
  }
  if (status === 'reentered') {
    return 'Back in';
  }
  return rebuyCount > 0 ? formatCount(rebuyCount, 'rebuy') : 'Playing';
}
