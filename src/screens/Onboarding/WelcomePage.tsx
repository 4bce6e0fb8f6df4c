import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Glow from '../../components/Artwork/Glow';
import AppText from '../../components/Text/AppText';
import Pill from '../../components/Text/Pill';
import { useFontScale } from '../../hooks/useFontScale';
import { colors } from '../../theme/colors';
import type { WelcomePageContent } from './welcomePages';

const UNSCALED_ARTWORK_HEIGHT = 250;
const MIN_ARTWORK_HEIGHT = 150;
const ARTWORK_HEIGHT_PER_WINDOW_HEIGHT = 0.33;
/** Larger text takes its extra height from the artwork. */
const UNSCALED_TEXT_HEIGHT = 180;

interface WelcomePageProps {
  page: WelcomePageContent;
}

export default function WelcomePage({ page }: WelcomePageProps): ReactNode {
  const { height } = useWindowDimensions();
  const extraTextHeight = UNSCALED_TEXT_HEIGHT * (useFontScale() - 1);
  const artworkHeight = Math.max(
    MIN_ARTWORK_HEIGHT,
    height * ARTWORK_HEIGHT_PER_WINDOW_HEIGHT - extraTextHeight,
  );

  return (
    <ScrollView
      bounces={false}
      contentContainerClassName="grow items-center justify-center gap-3 px-5"
    >
      <View
        aria-hidden
        className="items-center justify-center self-stretch"
        style={{ height: artworkHeight }}
      >
        <Glow color={colors[page.color]} opacity={0.25} />
        <View
          style={{
            transform: [{ scale: artworkHeight / UNSCALED_ARTWORK_HEIGHT }],
          }}
        >
          <page.Artwork />
        </View>
      </View>
      <AppText
        variant="title"
        role="heading"
        className="max-w-[260px] text-center"
      >
        {page.title}
      </AppText>
      <AppText color="foregroundMuted" className="max-w-[310px] text-center">
        {page.message}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-2">
        {page.features.map(feature => (
          <Pill key={feature.label} color={page.color} {...feature} />
        ))}
      </View>
    </ScrollView>
  );
}
