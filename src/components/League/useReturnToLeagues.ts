import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above the Leagues tab. */
export function useReturnToLeagues(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Leagues' }));
}
