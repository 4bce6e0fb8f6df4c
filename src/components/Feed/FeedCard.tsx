import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Link from 'lucide-react-native/icons/link';
import Medal from 'lucide-react-native/icons/medal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { FeedItem, SessionLink } from '../../store/api/generated/feed';
import { formatDay } from '../../utils/formatTime';
import IconButton from '../Button/IconButton';
import LinkButton from '../Button/LinkButton';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';
import AchievementBody from './AchievementBody';
import AuthorHeader, { type AuthorHeaderTag } from './AuthorHeader';
import BigWinBody from './BigWinBody';
import RecapBody from './RecapBody';

const POST_TAGS: Record<FeedItem['kind'], AuthorHeaderTag> = {
  badBeat: { label: 'Bad beat', icon: HeartCrack, color: 'loss' },
  bigWin: { label: 'Big win', icon: TrendingUp, color: 'profit' },
  achievement: { label: 'Achievement', icon: Medal, color: 'highlight' },
  recap: { label: 'Recap', icon: ClipboardList, color: 'brandText' },
};

function renderBody(post: FeedItem): ReactNode {
  switch (post.kind) {
    case 'badBeat':
      return <AppText>{post.body}</AppText>;
    case 'bigWin':
      return <BigWinBody post={post} />;
    case 'achievement':
      return <AchievementBody badge={post.badge} />;
    case 'recap':
      return <RecapBody post={post} />;
  }
}

interface FeedCardProps {
  post: FeedItem;
  onOptionsPress(post: FeedItem): void;
}

function FeedCard({ post, onOptionsPress }: FeedCardProps): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { author, session } = post;

  const handleSessionPress = ({ id, status }: SessionLink): void =>
    navigation.navigate(status === 'open' ? 'LiveSession' : 'SessionRecap', {
      sessionId: id,
    });

  return (
    <Card isPadded={false} className="gap-2 px-4 pb-4 pt-3">
      <AuthorHeader
        author={author}
        detail={session?.leagueName}
        timestamp={post.createdAt}
        tag={POST_TAGS[post.kind]}
        hasOptionsButton
      />
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${author.displayName}’s post`}
        variant="plain"
        color="foregroundSubtle"
        className={clsx(
          'absolute right-0',
          hasLargeText ? 'top-1.5' : 'top-0.5',
        )}
        onPress={() => onOptionsPress(post)}
      />
      {renderBody(post)}
      {session && (
        <LinkButton
          icon={Link}
          label={`Session of ${formatDay(session.localDate)}`}
          className="-mb-3 -mt-2.5 self-start"
          onPress={() => handleSessionPress(session)}
        />
      )}
    </Card>
  );
}

export default memo(FeedCard);
