import { SEASON_LENGTH_DAYS } from '@homefelt/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import Notice from '../../components/Feedback/Notice';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import type { LeagueFields } from '../../components/LeagueForm/leagueForm';
import LeagueFormLayout from '../../components/LeagueForm/LeagueFormLayout';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';
import {
  useCreateLeagueMutation,
  useEditLeagueMutation,
} from '../../store/api/leagueEndpoints';

const DEFAULT_CURRENCY = { code: 'USD', exponent: 2 };

export default function CreateLeagueScreen({
  navigation,
  route,
}: ScreenProps<'CreateLeague'>): ReactNode {
  const { profile } = useAccount();
  // Every attempt sends the same id, so a retry after a lost response creates no second league.
  const [leagueId] = useState(() => createUuid());
  const [createLeague, creation] = useCreateLeagueMutation();
  const [editLeague] = useEditLeagueMutation();

  const saveLeague = async (fields: LeagueFields): Promise<void> => {
    const isRetry = !creation.isUninitialized;
    await createLeague({
      createLeagueRequest: { ...fields, id: leagueId },
    }).unwrap();
    // An earlier attempt may have stored the league with other `fields`.
    if (isRetry) {
      await editLeague({ leagueId, editLeagueRequest: fields }).unwrap();
    }
  };

  const handleSaved = (): void => {
    // `replace` applies to the top screen, which is another one if the user has gone back.
    if (navigation.isFocused()) {
      navigation.replace('LeagueHome', { leagueId });
    }
  };

  return (
    <LeagueFormLayout
      header={<ScreenHeader title="New league" />}
      defaultValues={{
        name: '',
        wholeBuyIn: '20',
        currency: DEFAULT_CURRENCY,
        city: route.params?.city ?? profile.city,
        isPublic: false,
      }}
      submitLabel="Create league"
      submitAction="Creating a league"
      saveLeague={saveLeague}
      onSaved={handleSaved}
    >
      <Notice
        icon={CalendarDays}
        color="highlight"
        title="Season 1 starts today"
        message={`It runs for ${SEASON_LENGTH_DAYS} days. You’re the commissioner, and you approve everyone who joins.`}
      />
    </LeagueFormLayout>
  );
}
