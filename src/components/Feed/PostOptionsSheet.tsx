import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { FeedItem } from '../../store/api/generated/feed';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import ReportSheet from '../Moderation/ReportSheet';
import BlockPlayerSheet from '../Player/BlockPlayerSheet';
import Sheet from '../Sheet/Sheet';
import DeletePostSheet from './DeletePostSheet';

interface PostAction {
  kind: 'delete' | 'report' | 'block';
  post: FeedItem;
}

interface PostOptionsSheetProps {
  /** Null closes the sheet. */
  post: FeedItem | null;
  onClose(): void;
}

/** The menu of a post, and the sheet that each of its actions opens. */
export default function PostOptionsSheet({
  post,
  onClose,
}: PostOptionsSheetProps): ReactNode {
  const [action, setAction] = useState<PostAction | null>(null);

  const handleSelect = (kind: PostAction['kind']): void => {
    setAction(post && { kind, post });
    onClose();
  };
  const handleActionClose = (): void => setAction(null);

  return (
    <>
      <Sheet isOpen={post !== null} title="Post options" onClose={onClose}>
        {post?.isOwn && (
          <ListGroup>
            <ListRow
              icon={Trash}
              iconColor="loss"
              title="Delete post"
              titleColor="loss"
              onPress={() => handleSelect('delete')}
            />
          </ListGroup>
        )}
        {post && !post.isOwn && (
          <ListGroup>
            <ListRow
              icon={Flag}
              iconColor="highlight"
              title="Report post"
              subtitle="Ask a moderator to look at it"
              onPress={() => handleSelect('report')}
            />
            <ListRow
              icon={Ban}
              iconColor="loss"
              title={`Block ${post.author.displayName}`}
              subtitle="Hide their posts and messages"
              onPress={() => handleSelect('block')}
            />
          </ListGroup>
        )}
      </Sheet>
      <DeletePostSheet
        postId={action?.kind === 'delete' ? action.post.id : null}
        onClose={handleActionClose}
      />
      <ReportSheet
        target={
          action?.kind === 'report'
            ? { kind: 'post', id: action.post.id }
            : null
        }
        onClose={handleActionClose}
      />
      <BlockPlayerSheet
        player={action?.kind === 'block' ? action.post.author : null}
        onClose={handleActionClose}
      />
    </>
  );
}
