import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import Pill from '../Text/Pill';
import { VISIBILITY_OPTIONS } from './visibilityOptions';

export default function VisibilityButton(): ReactNode {
  const navigation = useNavigation();
  const { label } = VISIBILITY_OPTIONS[useAccount().profile.statVisibility];

  return (
    <Pressable
      role="button"
      aria-label={`Who sees your money: ${label}`}
      onPress={() => navigation.navigate('StatVisibility')}
      className="-my-3 min-h-11 justify-center active:opacity-60"
    >
      <Pill icon={Eye} label={label} />
    </Pressable>
  );
}
