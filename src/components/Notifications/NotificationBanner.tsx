import clsx from 'clsx';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import LinkButton from '../Button/LinkButton';
import Card from '../Layout/Card';
import ListRow from '../Layout/ListRow';
import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing while notifications are allowed. */
export default function NotificationBanner({
  className,
}: {
  className?: string;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const { isOff, changePermission } = useNotificationPermission();
  if (!isOff) {
    return null;
  }

  return (
    <Card
      accentColor="highlight"
      isPadded={false}
      className={clsx('py-1', className)}
    >
      <ListRow
        icon={isNarrow ? undefined : BellOff}
        iconColor="highlight"
        title="Notifications are off"
        subtitle="Know when a game starts."
        actions={
          <LinkButton
            label="Turn on"
            accessibilityLabel="Turn on notifications"
            onPress={changePermission}
          />
        }
      />
    </Card>
  );
}
