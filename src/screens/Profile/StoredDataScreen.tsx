import Bug from 'lucide-react-native/icons/bug';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Spade from 'lucide-react-native/icons/spade';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Notice from '../../components/Feedback/Notice';
import Card from '../../components/Layout/Card';
import IconTile from '../../components/Layout/IconTile';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import AppText from '../../components/Text/AppText';

const TOPICS = [
  {
    icon: User,
    title: 'Your account',
    text: 'Your email, display name, home city and time zone. Your email is used only to sign you in, and other players never see it.',
  },
  {
    icon: Trophy,
    title: 'Your game nights',
    text: 'Your leagues, buy-ins, cash-outs, results and badges. A league’s members see its books. You choose who else sees your money.',
  },
  {
    icon: MessageCircle,
    title: 'Chat, feed and friends',
    text: 'Messages, likes, posts, friends, blocks and notifications. Moderators read verification notes, and anything that gets reported.',
  },
  {
    icon: Spade,
    title: 'Heads-up play',
    text: 'Your matches, your bots and the decisions that train your mirror. Only you see your tendencies, and only friends see when you’re online.',
  },
  {
    icon: Smartphone,
    title: 'On this phone',
    text: 'Your sign-in, a copy of recent screens for reading offline, and anything not sent yet. The camera only scans invite codes and saves no pictures.',
  },
  {
    icon: Bug,
    title: 'Crash reports',
    text: 'When the app fails, Google’s Firebase Crashlytics gets the error, your phone’s model and a random account number. It never gets your name, email or amounts.',
  },
  {
    icon: Trash,
    title: 'When you leave',
    text: 'Deleting your account erases your email, profile, messages, posts, bots, mirror and friendships. Your results stay in each league as “Former player”.',
  },
];

export default function StoredDataScreen(): ReactNode {
  return (
    <ScreenLayout
      hasOfflineBanner={false}
      header={<ScreenHeader title="What Homefelt keeps" />}
    >
      <ScreenScrollView>
        <Notice
          icon={ShieldCheck}
          color="profit"
          title="Stats only"
          message="Homefelt never asks for your address, exact location, contacts or payment details, and shows no ads."
        />
        {TOPICS.map(({ icon, title, text }) => (
          <Card key={title} className="gap-2">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} size={32} />
              <AppText variant="heading" role="heading" className="flex-1">
                {title}
              </AppText>
            </View>
            <AppText color="foregroundMuted">{text}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
