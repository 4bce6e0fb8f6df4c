import {
  ACTION_KINDS,
  listStreetTendencies,
  type MirrorProfileData,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import TendencyRow, { ACTION_LEGEND } from './TendencyRow';

export default function TendenciesCard({
  profile,
}: {
  profile: MirrorProfileData;
}): ReactNode {
  return (
    <Card className="gap-3.5">
      <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
        {ACTION_KINDS.map(kind => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{ backgroundColor: colors[ACTION_LEGEND[kind].color] }}
            />
            <AppText variant="caption">{ACTION_LEGEND[kind].label}</AppText>
          </View>
        ))}
      </View>
      {listStreetTendencies(profile).map(tendency => (
        <TendencyRow key={tendency.street} tendency={tendency} />
      ))}
    </Card>
  );
}
