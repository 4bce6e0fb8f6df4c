import type { ReactNode } from 'react';
import LinkButton from '../../components/Button/LinkButton';
import QueryView, {
  type QueryResult,
} from '../../components/Feedback/QueryView';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import TabHeader from '../../components/Layout/TabHeader';
import LeaguesTabSkeleton from '../../components/League/LeaguesTabSkeleton';
import { useAuth } from '../../hooks/useAuth';

interface AccountLoadingScreenProps {
  query: QueryResult<unknown>;
}

/** Shown after sign-in until the account, which picks the first screen, has loaded. */
export default function AccountLoadingScreen({
  query,
}: AccountLoadingScreenProps): ReactNode {
  const { signOut } = useAuth();
  const signOutButton = Boolean(query.error) && (
    <LinkButton label="Sign out" color="foregroundMuted" onPress={signOut} />
  );

  return (
    <ScreenLayout
      header={<TabHeader title="Homefelt" right={signOutButton} />}
      hasOfflineBanner={false}
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load your account"
        skeleton={<LeaguesTabSkeleton />}
      >
        {() => null}
      </QueryView>
    </ScreenLayout>
  );
}
