import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import BrandMark from '../../components/Artwork/BrandMark';
import ActionButton from '../../components/Button/ActionButton';
import LinkButton from '../../components/Button/LinkButton';
import PageDots from '../../components/Layout/PageDots';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import AppText from '../../components/Text/AppText';
import type { ScreenProps } from '../../navigation/rootStack';
import { useServices } from '../../services/ServicesContext';
import { saveHasSeenWelcome } from '../../utils/welcomeFlag';
import WelcomePage from './WelcomePage';
import { WELCOME_PAGES } from './welcomePages';

export default function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { storage, crashReporter } = useServices();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === WELCOME_PAGES.length - 1;

  const showPage = (index: number): void => {
    setPageIndex(index);
    carouselRef.current?.scrollTo({ index, animated: true });
  };

  const handleFinish = (): void => {
    saveHasSeenWelcome(storage).catch(error =>
      crashReporter.recordError(error),
    );
    navigation.replace('SignIn');
  };

  const header = (
    <View className="min-h-[52px] flex-row items-center gap-2 px-5 pt-2">
      <BrandMark size={28} />
      <AppText variant="heading" className="flex-1">
        Homefelt
      </AppText>
      {!isLastPage && (
        <LinkButton
          label="Skip"
          textVariant="body"
          color="foregroundMuted"
          className="-mr-2 px-2"
          onPress={handleFinish}
        />
      )}
    </View>
  );

  const footer = (
    <>
      <PageDots
        pageCount={WELCOME_PAGES.length}
        pageIndex={pageIndex}
        onChange={showPage}
        className="mb-1"
      />
      <ActionButton
        label={isLastPage ? 'Get started' : 'Next'}
        onPress={isLastPage ? handleFinish : () => showPage(pageIndex + 1)}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer} hasOfflineBanner={false}>
      <Carousel
        ref={carouselRef}
        data={WELCOME_PAGES}
        loop={false}
        itemSize={width}
        style={styles.carousel}
        renderItem={({ item }) => <WelcomePage page={item} />}
        onSnapToItem={setPageIndex}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ carousel: { flex: 1 } });
