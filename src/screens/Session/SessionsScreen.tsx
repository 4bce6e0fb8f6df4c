import type { ReactNode } from 'react';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LiveSessionBanner from '../../components/Session/LiveSessionBanner';
import SessionList from '../../components/Session/SessionList';
import type { ScreenProps } from '../../navigation/rootStack';
import { useChannel } from '../../realtime/useChannel';
import { useGetLeagueQuery } from '../../store/api/leagueEndpoints';

export default function SessionsScreen({
  route,
}: ScreenProps<'Sessions'>): ReactNode {
  const { leagueId } = route.params;
  const { data: league } = useGetLeagueQuery({ leagueId });
  useChannel(`league:${leagueId}`);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Sessions" subtitle={league?.name} />}
    >
      <SessionList
        leagueId={leagueId}
        header={league && <LiveSessionBanner league={league} />}
      />
    </ScreenLayout>
  );
}
