import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import PlayerAvatar from './PlayerAvatar';

interface AvatarStackProps {
  players: readonly { id: string; name: string }[];
  size?: number;
}

export default function AvatarStack({
  players,
  size = 26,
}: AvatarStackProps): ReactNode {
  return (
    <View className="flex-row">
      {players.map(({ id, name }, index) => (
        <View
          key={id}
          className={clsx('rounded-full bg-card p-0.5', index > 0 && '-ml-2')}
        >
          <PlayerAvatar id={id} name={name} size={size} />
        </View>
      ))}
    </View>
  );
}
