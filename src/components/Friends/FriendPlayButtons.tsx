import ScanFace from 'lucide-react-native/icons/scan-face';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import ConnectionHint from '../Feedback/ConnectionHint';
import ChallengeButton from '../Play/ChallengeButton';
import MirrorMatchButton from '../Play/MirrorMatchButton';

export default function FriendPlayButtons({
  friendId,
}: {
  friendId: string;
}): ReactNode {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <MirrorMatchButton
          ownerId={friendId}
          label="Play mirror"
          icon={ScanFace}
          variant="secondary"
          size="compact"
          className="min-w-[47%] grow"
        />
        <ChallengeButton
          opponentId={friendId}
          label="Challenge"
          icon={Swords}
          size="compact"
          className="min-w-[47%] grow"
        />
      </View>
      <ConnectionHint action="Playing a friend" />
    </>
  );
}
