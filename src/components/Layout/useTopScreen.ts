import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ContextType } from 'react';

interface TopScreen {
  routeName: string | undefined;
  /** Zero for the first screen of the root stack. */
  stackIndex: number;
}

function getTopScreen(
  container: ContextType<typeof NavigationContainerRefContext>,
): TopScreen {
  return {
    routeName: container?.getCurrentRoute()?.name,
    stackIndex: container?.getRootState()?.index ?? 0,
  };
}

/** Works in an overlay, which renders outside the navigator. */
export function useTopScreen(): TopScreen {
  const container = useContext(NavigationContainerRefContext);
  const [topScreen, setTopScreen] = useState(() => getTopScreen(container));

  useEffect(
    () =>
      container?.addListener('state', () =>
        setTopScreen(getTopScreen(container)),
      ),
    [container],
  );

  return topScreen;
}
