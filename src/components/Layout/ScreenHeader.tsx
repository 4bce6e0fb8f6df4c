import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import IconButton from '../Button/IconButton';
import AppText from '../Text/AppText';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  right?: ReactNode;
  /** Defaults to going back one screen. */
  onBack?(): void;
}

export default function ScreenHeader({
  title,
  subtitle,
  right,
  onBack,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3 pt-2">
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPress={onBack ?? navigation.goBack}
      />
      <View className="flex-1">
        {Boolean(title) && (
          <AppText
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            numberOfLines={subtitle || right ? 1 : 2}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {right}
    </View>
  );
}
