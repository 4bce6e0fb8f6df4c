import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors } from '../../theme/colors';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

const ACTIONS = [
  { routeName: 'CreateLeague', label: 'Create', icon: Plus },
  { routeName: 'JoinLeague', label: 'Join by code', icon: Ticket },
  { routeName: 'FindTable', label: 'Find a Table', icon: MapPin },
] as const;

export default function AddLeagueActions(): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const labelVariant = isNarrow && !hasLargeText ? 'pill' : 'caption';
  return (
    <View className="flex-row gap-2.5">
      {ACTIONS.map(({ routeName, label, icon: Icon }) => (
        <Card
          key={routeName}
          isPadded={false}
          className="flex-1 items-center gap-1.5 px-1.5 py-3"
          onPress={() => navigation.navigate(routeName)}
        >
          <Icon size={21} color={colors.highlight} />
          <AppText
            variant={labelVariant}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            weight="semibold"
            color="foreground"
            className="text-center"
          >
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
