import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Glow from '../Artwork/Glow';
import HexMedal from '../Artwork/HexMedal';
import AppText from '../Text/AppText';

interface MedalHeroProps {
  icon: LucideIcon;
  color: string;
  title: string;
  subtitle: string;
}

export default function MedalHero({
  icon,
  color,
  title,
  subtitle,
}: MedalHeroProps): ReactNode {
  return (
    <View className="items-center pb-1 pt-2">
      <Glow color={color} opacity={0.26} style={styles.glow} />
      <HexMedal icon={icon} color={color} size={100} />
      <AppText variant="title" role="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="text-center">
        {subtitle}
      </AppText>
    </View>
  );
}

// The scroll view clips at its top edge, so the glow must have faded by then.
const styles = StyleSheet.create({
  glow: { top: -4, left: '16%', right: '16%', height: 132 },
});
