import type { Currency } from '@homefelt/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectSessionWrites } from '../../store/ledger/sessionWrites';
import {
  writeRemoved,
  type QueuedWrite,
} from '../../store/slices/writeQueueSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import IconButton from '../Button/IconButton';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';
import { describeWrite } from './describeWrite';

interface RefusedWriteCardProps {
  write: QueuedWrite;
  currency: Currency;
}

function RefusedWriteCard({
  write,
  currency,
}: RefusedWriteCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const description = useAppSelector(state =>
    describeWrite(state, write, currency),
  );

  return (
    <Card accentColor="loss" isPadded={false} className="flex-row p-1 pl-4">
      <View accessible role="alert" className="flex-1 gap-0.5 py-2.5">
        <Pill
          label="Not saved"
          color="loss"
          icon={CircleAlert}
          className="mb-1 self-start"
        />
        <AppText weight="semibold">{description}</AppText>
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

interface RefusedWriteListProps {
  /** A session's id, or a league's id for all of its sessions. */
  scopeId: string;
  currency: Currency;
}

export default function RefusedWriteList({
  scopeId,
  currency,
}: RefusedWriteListProps): ReactNode {
  const writes = useAppSelector(state => selectSessionWrites(state, scopeId));
  return writes
    .filter(write => write.refusalMessage !== null)
    .map(write => (
      <RefusedWriteCard key={write.id} write={write} currency={currency} />
    ));
}
