import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  writeRemoved,
  type QueuedWrite,
} from '../../store/slices/writeQueueSlice';
import { useAppDispatch } from '../../store/storeHooks';
import LinkButton from '../Button/LinkButton';
import ErrorText from '../Text/ErrorText';

/** The server's reason for refusing `write`, below its bubble. */
export default function MessageRefusal({
  write,
}: {
  write: QueuedWrite;
}): ReactNode {
  const dispatch = useAppDispatch();
  if (write.refusalMessage === null) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-end gap-3 pl-12">
      <ErrorText message={write.refusalMessage} className="shrink text-right" />
      <LinkButton
        label="Dismiss"
        onPress={() => dispatch(writeRemoved(write.id))}
      />
    </View>
  );
}
