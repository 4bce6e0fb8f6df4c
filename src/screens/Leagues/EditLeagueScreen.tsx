import type { ReactNode } from 'react';
import { View } from 'react-native';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import { toLeagueFormValues } from '../../components/LeagueForm/leagueForm';
import LeagueFormLayout from '../../components/LeagueForm/LeagueFormLayout';
import type { ScreenProps } from '../../navigation/rootStack';
import { useEditLeagueMutation } from '../../store/api/leagueEndpoints';
import { radii } from '../../theme/metrics';
import { showSuccessToast } from '../../utils/toasts';

const FIELD_ROW_COUNT = 3;
const SKELETON = Array.from({ length: FIELD_ROW_COUNT }, (_, index) => (
  <View key={index} className="gap-2">
    <SkeletonBlock width="25%" height={16} />
    <SkeletonBlock height={54} radius={radii.field} />
  </View>
));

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
          skeleton={SKELETON}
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
      submitAction="Saving changes"
      saveLeague={editLeagueRequest =>
        editLeague({ leagueId, editLeagueRequest }).unwrap()
      }
      onSaved={handleSaved}
    />
  );
}
