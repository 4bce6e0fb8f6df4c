import { formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeagueProfile } from '../../store/api/generated/joinRequests';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';

/** A league's name, city and buy-in. It takes the free width of a row. */
export default function LeagueTitle({
  league,
}: {
  league: LeagueProfile;
}): ReactNode {
  return (
    <View className="flex-1">
      <AppText
        variant="cardTitle"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {league.name}
      </AppText>
      <DetailLine
        details={[
          league.city.name,
          `${formatMoney(league.buyIn, league.currency)} buy-in`,
        ]}
      />
    </View>
  );
}
