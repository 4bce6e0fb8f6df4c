import { useState, type ReactNode } from 'react';
import type { PlayerProfile } from '../../store/api/generated/profiles';
import { formatInteger, pluralizeNoun } from '../../utils/formatCount';
import { formatDecimal, formatPercent } from '../../utils/formatStats';
import SegmentedControl from '../Input/SegmentedControl';
import StatStrip from '../Layout/StatStrip';
import GameCharts from './GameCharts';
import ProfitCard from './ProfitCard';

interface ProfileStatsProps {
  profile: PlayerProfile;
  /** Rendered between the totals and the charts. */
  children?: ReactNode;
}

export default function ProfileStats({
  profile,
  children,
}: ProfileStatsProps): ReactNode {
  const [currencyCode, setCurrencyCode] = useState<string | null>(null);
  const { sessionCount, winRate, hours, dinnerCount } = profile.stats;
  const money = profile.money ?? [];
  const moneyStats =
    money.find(({ currency }) => currency.code === currencyCode) ?? money.at(0);

  return (
    <>
      {moneyStats && money.length > 1 && (
        <SegmentedControl
          label="Currency"
          options={money.map(({ currency }) => ({
            value: currency.code,
            label: currency.code,
          }))}
          value={moneyStats.currency.code}
          onChange={setCurrencyCode}
        />
      )}
      <ProfitCard profile={profile} moneyStats={moneyStats} />
      <StatStrip
        stats={[
          {
            label: pluralizeNoun(sessionCount, 'Session'),
            value: formatInteger(sessionCount),
          },
          {
            label: 'Win rate',
            value: sessionCount > 0 ? formatPercent(winRate) : '–',
          },
          {
            label: pluralizeNoun(hours, 'Hour'),
            value: formatDecimal(hours),
          },
          {
            label: pluralizeNoun(dinnerCount, 'Dinner'),
            value: formatInteger(dinnerCount),
          },
        ]}
      />
      {children}
      <GameCharts profile={profile} moneyStats={moneyStats} />
    </>
  );
}
