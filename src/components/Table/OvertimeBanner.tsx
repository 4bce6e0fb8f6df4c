import { getClockStatus, type SeatView } from '@homefelt/domain';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import TableBanner from './TableBanner';
import { useMatchTime } from './useMatchTime';

type OvertimeBannerProps = Pick<SeatView, 'clock' | 'isOvertimeHand'>;

export default function OvertimeBanner({
  clock,
  isOvertimeHand,
}: OvertimeBannerProps): ReactNode {
  const { haptics } = useServices();
  const nowMs = useMatchTime();
  const isOvertime = isOvertimeHand || getClockStatus(clock, nowMs).isOvertime;

  useEffect(() => {
    if (isOvertime) {
      haptics.trigger('warning');
    }
  }, [haptics, isOvertime]);

  if (!isOvertime) {
    return null;
  }
  return (
    <TableBanner
      icon={Zap}
      color={isOvertimeHand ? 'loss' : 'highlight'}
      message={
        isOvertimeHand
          ? 'This hand decides it. A fold loses.'
          : 'Overtime: the next hand decides it'
      }
    />
  );
}
