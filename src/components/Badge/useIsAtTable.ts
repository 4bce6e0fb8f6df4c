import type { RootStackParamList } from '../../navigation/rootStack';
import { useTopScreen } from '../Layout/useTopScreen';

const TABLE_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'LiveMatch',
  'TrainingMatch',
];

/** Whether the top screen is a heads-up table. */
export function useIsAtTable(): boolean {
  const { routeName } = useTopScreen();
  return TABLE_ROUTE_NAMES.some(name => name === routeName);
}
