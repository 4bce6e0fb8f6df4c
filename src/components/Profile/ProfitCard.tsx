import ChartSpline from 'lucide-react-native/icons/chart-spline';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  MoneyStats,
  PlayerProfile,
} from '../../store/api/generated/profiles';
import ProfitChart from '../Chart/ProfitChart';
import Card from '../Layout/Card';
import IconTile from '../Layout/IconTile';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import VisibilityButton from './VisibilityButton';

function MissingProfit({ profile }: { profile: PlayerProfile }): ReactNode {
  const isHidden = profile.money === null;
  return (
    <View className="mt-3 flex-row items-center gap-4">
      <View className="flex-1 gap-0.5">
        {isHidden ? (
          <NetText variant="title" net={null} currency={null} />
        ) : (
          <AppText variant="cardTitle">No sessions yet</AppText>
        )}
        <AppText variant="caption">
          {isHidden
            ? 'Not shared with you.'
            : 'The graph starts with the first game night.'}
        </AppText>
      </View>
      <IconTile icon={isHidden ? EyeOff : ChartSpline} size={52} />
    </View>
  );
}

interface ProfitCardProps {
  profile: PlayerProfile;
  /** Undefined when money is hidden or the player has no session. */
  moneyStats: MoneyStats | undefined;
}

function ProfitCard({ profile, moneyStats }: ProfitCardProps): ReactNode {
  return (
    <Card variant="hero">
      <View className="z-10 flex-row items-center justify-between gap-3">
        <AppText variant="caption" className="shrink">
          Lifetime profit
        </AppText>
        {profile.relationship === 'self' && <VisibilityButton />}
      </View>
      {moneyStats ? (
        <>
          <NetText
            variant="hero"
            weight="extrabold"
            net={moneyStats.net}
            currency={moneyStats.currency}
            className="mt-1"
          />
          {/* The key clears the touched point when the points change. */}
          <ProfitChart
            key={`${moneyStats.currency.code}-${moneyStats.profitPoints.length}`}
            stats={moneyStats}
          />
        </>
      ) : (
        <MissingProfit profile={profile} />
      )}
    </Card>
  );
}

export default memo(ProfitCard);
