import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { RootStackParamList } from '../../navigation/rootStack';

const TABLE_ROUTE_NAMES: (keyof RootStackParamList)[] = [
  'LiveMatch',
  'TrainingMatch',
];

/** Whether the top screen is a heads-up table. Works outside the navigator. */
export function useIsAtTable(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();

  useEffect(
    () =>
      container?.addListener('state', () =>
        setRouteName(container.getCurrentRoute()?.name),
      ),
    [container],
  );

  return TABLE_ROUTE_NAMES.some(name => name === routeName);
}
