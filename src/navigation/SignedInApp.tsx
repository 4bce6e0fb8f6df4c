import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { OpenLinkContext } from '../hooks/useOpenLink';
import type { UserRuntime } from '../store/UserRuntime';
import { UserRuntimeContext } from '../store/UserRuntimeContext';
import { getLinkAction } from './linking';
import NavigationRoot from './NavigationRoot';
import type { RootStackParamList } from './rootStack';
import SignedInNavigator from './SignedInNavigator';
import type { PendingLink } from './usePendingLink';

interface SignedInAppProps {
  runtime: UserRuntime;
  pendingLink: PendingLink;
}

export default function SignedInApp({
  runtime,
  pendingLink: { url, setUrl },
}: SignedInAppProps): ReactNode {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [canOpenLinks, setCanOpenLinks] = useState(false);

  // Until the profile is set up, the navigator has none of the linked screens.
  const handleStateChange = (): void =>
    setCanOpenLinks(
      navigationRef.getRootState()?.routeNames.includes('Home') ?? false,
    );

  useEffect(() => {
    if (url === null || !canOpenLinks) {
      return;
    }
    setUrl(null);
    const action = getLinkAction(url);
    if (action) {
      navigationRef.dispatch(action);
    }
  }, [url, setUrl, canOpenLinks, navigationRef]);

  return (
    <UserRuntimeContext value={runtime}>
      <OpenLinkContext value={setUrl}>
        <NavigationRoot
          ref={navigationRef}
          store={runtime.store}
          onReady={handleStateChange}
          onStateChange={handleStateChange}
        >
          <SignedInNavigator />
        </NavigationRoot>
      </OpenLinkContext>
    </UserRuntimeContext>
  );
}
