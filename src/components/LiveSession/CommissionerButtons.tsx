import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import ActionButton from '../Button/ActionButton';
import type { SessionSheet } from './useSheetStack';

interface CommissionerButtonsProps {
  onOpenSheet(sheet: SessionSheet): void;
}

function CommissionerButtons({
  onOpenSheet,
}: CommissionerButtonsProps): ReactNode {
  const isNarrow = useIsNarrow();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ActionButton
        label="Add player"
        icon={isNarrow ? undefined : UserPlus}
        variant="secondary"
        size="compact"
        className="min-w-[48%] max-w-full grow"
        onPress={() => onOpenSheet({ kind: 'addPlayer' })}
      />
      <ActionButton
        label="End session"
        icon={isNarrow ? undefined : Lock}
        variant="secondary"
        size="compact"
        className="min-w-[48%] max-w-full grow"
        onPress={() => onOpenSheet({ kind: 'end' })}
      />
    </View>
  );
}

export default memo(CommissionerButtons);
