import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Spade from 'lucide-react-native/icons/spade';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { colors } from '../../theme/colors';
import Card from '../Layout/Card';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import AppText from '../Text/AppText';
import SectionHeading from '../Text/SectionHeading';

const ERASED_ITEMS = [
  { icon: User, title: 'Email, profile and badges' },
  { icon: MessageCircle, title: 'Messages and posts' },
  { icon: Spade, title: 'Matches, bots and mirror' },
  { icon: Users, title: 'Friendships' },
];

/** What deleting the account erases and what it keeps. */
export default function DeletionSummary(): ReactNode {
  const { id, profile } = useAccount();
  return (
    <>
      <SectionHeading title="Erased for good" />
      <ListGroup>
        {ERASED_ITEMS.map(({ icon, title }) => (
          <ListRow key={title} icon={icon} iconColor="loss" title={title} />
        ))}
      </ListGroup>
      <SectionHeading title="Kept without your name" />
      <Card className="items-center gap-3">
        <View className="flex-row items-center gap-4">
          <PlayerAvatar id={id} name={profile.displayName} size={48} />
          <ArrowRight size={20} color={colors.foregroundSubtle} />
          <View className="h-12 w-12 items-center justify-center rounded-full bg-track">
            <User size={22} color={colors.foregroundMuted} />
          </View>
        </View>
        <AppText color="foregroundMuted" className="text-center">
          Your results stay in each league as “Former player”, so every night
          still adds up.
        </AppText>
      </Card>
    </>
  );
}
