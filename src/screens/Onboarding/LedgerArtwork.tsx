import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/Artwork/ChipRow';
import Card from '../../components/Layout/Card';
import PlayerAvatar from '../../components/Player/PlayerAvatar';
import AppText from '../../components/Text/AppText';

const ROWS = [
  { name: 'Maya', netText: '+$45', color: 'profit' },
  { name: 'Theo', netText: '+$15', color: 'profit' },
  { name: 'Priya', netText: '−$60', color: 'loss' },
] as const;

export default function LedgerArtwork(): ReactNode {
  return (
    <View className="mb-6 w-[260px]" style={styles.rotated}>
      <Card variant="hero" className="gap-3.5 pb-7">
        {ROWS.map(({ name, netText, color }) => (
          <View key={name} className="flex-row items-center gap-3">
            <PlayerAvatar id={name[0]} name={name} />
            <AppText weight="bold" allowFontScaling={false} className="flex-1">
              {name}
            </AppText>
            <AppText
              variant="heading"
              color={color}
              allowFontScaling={false}
              isTabular
            >
              {netText}
            </AppText>
          </View>
        ))}
      </Card>
      <View className="absolute -bottom-6 right-5">
        <ChipRow />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rotated: { transform: [{ rotate: '-4deg' }] },
});
