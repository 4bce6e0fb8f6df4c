import { formatImbalance, formatMoney, formatNet } from '@homefelt/domain';
import type { SessionRecap } from '../../store/api/generated/sessions';
import { formatDay } from '../../utils/formatTime';
import type { Stat } from '../Layout/StatStrip';
import { formatSessionDuration } from '../Session/sessionText';

function createStat(label: string, value: string | null): Stat {
  return value === null
    ? { label, value: 'Unknown', color: 'foregroundSubtle' }
    : { label, value };
}

export function listRecapStats(recap: SessionRecap): Stat[] {
  const { buyInTotal, currency, results } = recap;
  const lowestNet = Math.min(...results.map(result => result.net));
  const hasLoss = lowestNet < 0;
  return [
    createStat('Duration', formatSessionDuration(recap)),
    createStat(
      'Bought in',
      buyInTotal === null ? null : formatMoney(buyInTotal, currency),
    ),
    {
      label: 'Biggest loss',
      value: hasLoss ? formatNet(lowestNet, currency) : 'None',
      color: hasLoss ? 'loss' : 'foregroundSubtle',
    },
  ];
}

/** The recap as plain text for a group chat. */
export function formatRecapForSharing(recap: SessionRecap): string {
  const { currency, imbalance } = recap;
  const heading = [
    recap.leagueName,
    formatDay(recap.localDate),
    formatSessionDuration(recap),
    imbalance !== 0 && formatImbalance(imbalance, currency),
  ];
  const resultLines = recap.results.map(({ displayName, net, isDinner }) => {
    const line = `${displayName} ${formatNet(net, currency)}`;
    return isDinner ? `${line} (chicken dinner)` : line;
  });
  return [heading.filter(Boolean).join(' · '), '', ...resultLines].join('\n');
}
