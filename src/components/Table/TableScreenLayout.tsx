import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import IconButton from '../Button/IconButton';

interface TableScreenLayoutProps {
  closeLabel: string;
  onClose(): void;
  /** Fills the header after the close button. */
  header: ReactNode;
  banner?: ReactNode;
  /** The felt and the controls. */
  children: ReactNode;
}

export default function TableScreenLayout({
  closeLabel,
  onClose,
  header,
  banner,
  children,
}: TableScreenLayoutProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{
        paddingTop: safeArea.top,
        paddingBottom: Math.max(safeArea.bottom + 4, spacing.gap),
      }}
    >
      <View className="z-10">
        <View className="flex-row items-center gap-2 px-5 py-1">
          <IconButton
            icon={X}
            label={closeLabel}
            className="mr-1"
            onPress={onClose}
          />
          {header}
        </View>
        {banner}
      </View>
      {children}
    </View>
  );
}
