import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  writeRemoved,
  type QueuedWrite,
} from '../../store/slices/writeQueueSlice';
import { useAppDispatch } from '../../store/storeHooks';
import IconButton from '../Button/IconButton';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';

interface RefusedWriteNoticeProps {
  write: QueuedWrite;
  /** What the write was, in the user's words. */
  description: string;
}

export default function RefusedWriteNotice({
  write,
  description,
}: RefusedWriteNoticeProps): ReactNode {
  const dispatch = useAppDispatch();

  return (
    <Card accentColor="loss" isPadded={false} className="flex-row p-1 pl-4">
      <View accessible role="alert" className="flex-1 gap-0.5 py-2.5">
        <Pill
          label="Not saved"
          color="loss"
          icon={CircleAlert}
          className="mb-1 self-start"
        />
        <AppText weight="semibold" numberOfLines={2}>
          {description}
        </AppText>
        <AppText variant="caption">{write.refusalMessage}</AppText>
      </View>
      <IconButton
        icon={X}
        label="Dismiss"
        variant="plain"
        color="foregroundMuted"
        onPress={() => dispatch(writeRemoved(write.id))}
      />
    </Card>
  );
}
