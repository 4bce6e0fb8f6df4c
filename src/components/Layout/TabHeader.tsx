import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../Text/AppText';

interface TabHeaderProps {
  title: string;
  right?: ReactNode;
}

export default function TabHeader({ title, right }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-5 pb-3 pt-2">
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </AppText>
      {right}
    </View>
  );
}
