import type { Currency } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { SessionResult } from '../../store/api/generated/sessions';
import PlayerName from '../Player/PlayerName';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

interface ResultRowProps {
  result: SessionResult;
  currency: Currency;
  isViewer: boolean;
  /** The net as a fraction of the session's largest win or loss. Null hides the bar. */
  barRatio: number | null;
}

function NetBar({ ratio }: { ratio: number }): ReactNode {
  return (
    <View className="h-2 w-[28%]">
      <View className="absolute -top-1.5 left-1/2 h-5 w-px bg-outlineStrong" />
      {ratio !== 0 && (
        <View
          className={clsx(
            'absolute h-2 min-w-1',
            ratio > 0
              ? 'left-1/2 rounded-r-full bg-profit'
              : 'right-1/2 rounded-l-full bg-loss',
          )}
          style={{ width: `${Math.abs(ratio) * 50}%` }}
        />
      )}
    </View>
  );
}

export default function ResultRow({
  result,
  currency,
  isViewer,
  barRatio,
}: ResultRowProps): ReactNode {
  const navigation = useNavigation();
  const { userId } = result;

  return (
    <Pressable
      role={userId === null ? undefined : 'button'}
      disabled={userId === null}
      testID="result-row"
      onPress={() =>
        userId !== null && navigation.navigate('PlayerProfile', { userId })
      }
      className={clsx(
        'min-h-[50px] flex-row items-center gap-2.5 px-3.5 py-1 active:opacity-60',
        isViewer && 'bg-cardRaised',
      )}
    >
      <SessionPlayerAvatar player={result} size={30} />
      <View className="flex-1">
        <PlayerName name={result.displayName} isVerified={result.verified} />
        {result.kind === 'guest' && <AppText variant="caption">Guest</AppText>}
      </View>
      {barRatio !== null && <NetBar ratio={barRatio} />}
      <NetText
        net={result.net}
        currency={currency}
        className={clsx(
          'max-w-[45%] text-right',
          barRatio !== null && '-ml-2.5 w-[72px]',
        )}
      />
    </Pressable>
  );
}
