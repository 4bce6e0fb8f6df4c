import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import EmptyIllustration from '../../components/Artwork/EmptyIllustration';
import AppText from '../../components/Text/AppText';
import Pill from '../../components/Text/Pill';
import { colors } from '../../theme/colors';
import type { WelcomePageContent } from './welcomePages';

const ARTWORK_WIDTH_PER_WINDOW_HEIGHT = 0.4;

interface WelcomePageProps {
  page: WelcomePageContent;
}

export default function WelcomePage({ page }: WelcomePageProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <ScrollView
      bounces={false}
      contentContainerClassName="grow items-center justify-center gap-3 px-5"
    >
      <EmptyIllustration
        icon={page.icon}
        color={colors[page.color]}
        size={height * ARTWORK_WIDTH_PER_WINDOW_HEIGHT}
      />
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
