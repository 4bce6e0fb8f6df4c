import { INVITE_CODE_LENGTH, parseInviteCode } from '@homefelt/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ActionButton from '../../components/Button/ActionButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import TextField from '../../components/Input/TextField';
import InviteScanner from '../../components/Invite/InviteScanner';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage } from '../../store/api/apiError';
import type { JoinRequest } from '../../store/api/generated/joinRequests';
import { useCreateJoinRequestMutation } from '../../store/api/joinRequestEndpoints';
import { colors } from '../../theme/colors';
import { fontSizes, spacing } from '../../theme/metrics';

export default function JoinLeagueScreen({
  navigation,
  route,
}: ScreenProps<'JoinLeague'>): ReactNode {
  const linkedCode = route.params?.inviteCode;
  const isOffline = useIsOffline();
  const [codeText, setCodeText] = useState(linkedCode ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [createJoinRequest, { isLoading }] = useCreateJoinRequestMutation();

  const handleChangeText = (text: string): void => {
    setCodeText(parseInviteCode(text) ?? text);
    setErrorMessage(undefined);
  };

  const openJoinRequest = ({
    status,
    league,
    membershipId,
  }: JoinRequest): void => {
    if (status === 'active') {
      navigation.replace('LeagueHome', { leagueId: league.id });
    } else {
      navigation.replace('JoinRequest', { membershipId });
    }
  };

  const requestSeat = async (text: string): Promise<void> => {
    if (isLoading) {
      return;
    }
    handleChangeText(text);
    const inviteCode = parseInviteCode(text);
    if (inviteCode === null) {
      setErrorMessage(
        `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
      );
      return;
    }

    const { data: joinRequest, error } = await createJoinRequest({
      joinTarget: { inviteCode },
    });
    if (!joinRequest) {
      setErrorMessage(getErrorMessage(error));
    } else if (navigation.isFocused()) {
      openJoinRequest(joinRequest);
    }
  };

  const handleLink = useEffectEvent(requestSeat);
  useEffect(() => {
    if (linkedCode) {
      handleLink(linkedCode);
    }
  }, [linkedCode]);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Join a league" />}
      footer={
        <>
          <ConnectionHint action="Joining a league" />
          <ActionButton
            label="Request seat"
            isDisabled={isOffline}
            isSubmitting={isLoading}
            onPress={() => requestSeat(codeText)}
          />
        </>
      }
    >
      <ScreenScrollView gap={spacing.cardPadding}>
        <InviteScanner onScan={requestSeat} />
        <TextField
          label="Invite code"
          icon={Ticket}
          placeholder="Code or invite link"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          enterKeyHint="go"
          style={codeText !== '' && styles.code}
          value={codeText}
          error={errorMessage}
          onChangeText={handleChangeText}
          onSubmitEditing={() => requestSeat(codeText)}
        />
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    color: colors.highlight,
    fontSize: fontSizes.cardTitle.fontSize,
    fontWeight: '800',
    letterSpacing: 4,
  },
});
