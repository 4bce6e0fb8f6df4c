import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useDeleteFeedPostMutation } from '../../store/api/feedEndpoints';
import type { FeedItem } from '../../store/api/generated/feed';
import { showSuccessToast } from '../../utils/toasts';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import ReportSheet from '../Moderation/ReportSheet';
import BlockPlayerSheet from '../Player/BlockPlayerSheet';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';
import Sheet from '../Sheet/Sheet';

type PostAction = 'delete' | 'report' | 'block';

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
  // Outlasts `post`, which is cleared when the menu closes.
  const [actionPost, setActionPost] = useState<FeedItem | null>(null);
  const [deletePost] = useDeleteFeedPostMutation();

  const handleSelect = (selectedAction: PostAction): void => {
    setAction(selectedAction);
    setActionPost(post);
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
              subtitle="Hide their posts and chat"
              onPress={() => handleSelect('block')}
            />
          </ListGroup>
        )}
      </Sheet>
      {actionPost && (
        <>
          <MutationConfirmSheet
            isOpen={action === 'delete'}
            title="Delete this post?"
            message="It disappears from everyone’s feed. Your results and badges stay as they are."
            confirmLabel="Delete"
            runMutation={() => deletePost({ postId: actionPost.id })}
            onSuccess={() => showSuccessToast('Post deleted')}
            onClose={handleActionClose}
          />
          <ReportSheet
            target={
              action === 'report' ? { kind: 'post', id: actionPost.id } : null
            }
            onClose={handleActionClose}
          />
          <BlockPlayerSheet
            player={action === 'block' ? actionPost.author : null}
            onClose={handleActionClose}
          />
        </>
      )}
    </>
  );
}
