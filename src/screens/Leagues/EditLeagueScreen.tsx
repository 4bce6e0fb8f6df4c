import type { ReactNode } from 'react';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import CardSkeletons from '../../components/League/CardSkeletons';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import { toLeagueFormValues } from '../../components/LeagueForm/leagueForm';
import LeagueFormLayout from '../../components/LeagueForm/LeagueFormLayout';
import type { ScreenProps } from '../../navigation/rootStack';
import { useEditLeagueMutation } from '../../store/api/leagueEndpoints';
import { showSuccessToast } from '../../utils/toasts';

export default function EditLeagueScreen({
  navigation,
  route,
}: ScreenProps<'EditLeague'>): ReactNode {
  const { leagueId } = route.params;
  const leagueQuery = useLeague(leagueId);
  const [editLeague] = useEditLeagueMutation();
  const league = leagueQuery.data;
  const header = <ScreenHeader title="Edit league" />;

  const handleSaved = (): void => {
    showSuccessToast('League saved');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (!league) {
    return (
      <ScreenLayout header={header}>
        <LeagueQueryView
          query={leagueQuery}
          errorTitle="Couldn’t load the league"
          skeleton={<CardSkeletons height={78} />}
        >
          {() => null}
        </LeagueQueryView>
      </ScreenLayout>
    );
  }
  return (
    <LeagueFormLayout
      header={header}
      defaultValues={toLeagueFormValues(league)}
      isCurrencyLocked={league.hasSessions}
      isChangeRequired
      submitLabel="Save changes"
      saveLeague={editLeagueRequest =>
        editLeague({ leagueId, editLeagueRequest }).unwrap()
      }
      onSaved={handleSaved}
    />
  );
}
