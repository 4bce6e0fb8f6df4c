import { BOT_STYLES, type BotStyle } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import HexMedal from '../Artwork/HexMedal';
import ActionButton from '../Button/ActionButton';
import Card from '../Layout/Card';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import AppText from '../Text/AppText';
import { BOT_MEDALS } from './botMedals';
import BotStyleDetails from './BotStyleDetails';
import MatchRules from './MatchRules';

const MIN_CARD_WIDTH = 104;

export default function BotStylePicker(): ReactNode {
  const navigation = useNavigation();
  const minWidth = MIN_CARD_WIDTH * useFontScale();
  const [selectedStyle, setSelectedStyle] = useState<BotStyle | null>(null);

  const startMatch = ({ id }: BotStyle): void => {
    setSelectedStyle(null);
    navigation.navigate('TrainingMatch', {
      opponent: { kind: 'style', styleId: id },
    });
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5 grow-0"
        contentContainerClassName="gap-2.5 px-5 py-px"
      >
        {BOT_STYLES.map(botStyle => (
          <Card
            key={botStyle.id}
            aria-label={`${botStyle.name}, ${botStyle.tagline}`}
            isPadded={false}
            className="items-center px-1.5 py-3.5"
            style={{ minWidth }}
            onPress={() => setSelectedStyle(botStyle)}
          >
            <HexMedal {...BOT_MEDALS[botStyle.id]} size={50} />
            <AppText weight="bold" className="mt-1.5">
              {botStyle.name}
            </AppText>
            <AppText variant="caption">{botStyle.tagline}</AppText>
          </Card>
        ))}
      </ScrollView>
      <Sheet
        isOpen={selectedStyle !== null}
        title={selectedStyle?.name}
        subtitle={selectedStyle?.description}
        onClose={() => setSelectedStyle(null)}
      >
        {selectedStyle && (
          <>
            <BotStyleDetails botStyle={selectedStyle} />
            <MatchRules />
            <SheetFooter>
              <ActionButton
                label="Deal me in"
                onPress={() => startMatch(selectedStyle)}
              />
            </SheetFooter>
          </>
        )}
      </Sheet>
    </>
  );
}
