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
    message:
      'It tells every table that you’re a real person, confirmed by Homefelt.',
  },
  pending: {
    title: 'Waiting for review',
    message: 'We’ll let you know once it’s decided.',
  },
  approved: {
    title: 'You’re verified',
    message: 'The gold check shows beside your name at every table.',
  },
  rejected: {
    title: 'Not verified this time',
    message: 'You can add more detail and ask again.',
  },
};

interface VerificationHeroProps {
  status: VerificationState['status'];
}

function renderStatusMark(status: VerificationState['status']): ReactNode {
  switch (status) {
    case 'pending':
      return <IconTile icon={Hourglass} color="info" size={32} />;
    case 'rejected':
      return <IconTile icon={X} color="loss" size={32} />;
    default:
      return <VerifiedCheck size={32} />;
  }
}

export default function VerificationHero({
  status,
}: VerificationHeroProps): ReactNode {
  const { id, profile } = useAccount();

  return (
    <View className="items-center gap-1 py-3">
      <View aria-hidden className="mb-3">
        <PlayerAvatar
          id={id}
          name={profile.displayName}
          size={88}
          ringColor={status === 'approved' ? 'highlight' : 'outlineStrong'}
        />
        <View className="absolute -bottom-1.5 -right-2 overflow-hidden rounded-full border-[3px] border-background bg-background">
          {renderStatusMark(status)}
        </View>
      </View>
      <AppText variant="cardTitle" role="heading" className="text-center">
        {HEADINGS[status].title}
      </AppText>
      <AppText color="foregroundMuted" className="max-w-[300px] text-center">
        {HEADINGS[status].message}
      </AppText>
    </View>
  );
}
