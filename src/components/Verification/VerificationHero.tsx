import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import type { VerificationState } from '../../store/api/generated/verification';
import VerifiedCheck from '../Artwork/VerifiedCheck';
import IconTile from '../Layout/IconTile';
import PlayerAvatar from '../Player/PlayerAvatar';
import AppText from '../Text/AppText';

const HEADINGS: Record<
  VerificationState['status'],
  { title: string; message: string }
> = {
  none: {
    title: 'Get the gold check',
    message: 'It shows everyone that you’re a real person.',
  },
  pending: {
    title: 'Waiting for review',
    message: 'We’ll let you know once it’s decided.',
  },
  approved: {
    title: 'You’re verified',
    message: 'The gold check now shows beside your name.',
  },
  rejected: {
    title: 'Not verified this time',
    message: 'You can add more detail and ask again.',
  },
};

interface VerificationHeroProps {
  status: VerificationState['status'];
  /** Puts the text beside a smaller avatar. */
  isCompact: boolean;
}

function renderStatusMark(
  status: VerificationState['status'],
  size: number,
): ReactNode {
  switch (status) {
    case 'pending':
      return <IconTile icon={Hourglass} color="info" size={size} />;
    case 'rejected':
      return <IconTile icon={X} color="loss" size={size} />;
    default:
      return <VerifiedCheck size={size} />;
  }
}

export default function VerificationHero({
  status,
  isCompact,
}: VerificationHeroProps): ReactNode {
  const { id, profile } = useAccount();
  const { title, message } = HEADINGS[status];

  const avatar = (
    <View aria-hidden>
      <PlayerAvatar
        id={id}
        name={profile.displayName}
        size={isCompact ? 60 : 88}
        ringColor={status === 'approved' ? 'highlight' : 'outlineStrong'}
      />
      <View className="absolute -bottom-1.5 -right-2 overflow-hidden rounded-full border-[3px] border-background bg-background">
        {renderStatusMark(status, isCompact ? 24 : 32)}
      </View>
    </View>
  );

  if (isCompact) {
    return (
      <View className="mb-1 flex-row items-center gap-4">
        {avatar}
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
    );
  }
  return (
    <View className="items-center gap-1 py-3">
      {avatar}
      <AppText variant="cardTitle" role="heading" className="mt-3 text-center">
        {title}
      </AppText>
      <AppText color="foregroundMuted" className="max-w-[300px] text-center">
        {message}
      </AppText>
    </View>
  );
}
