import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a form's screen once it is on top, after the render in which its `DiscardGuard` stops blocking. */
export function useGoBackWhenFinished(isFinished: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);
}
