import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import OptionRow from '../../components/Input/OptionRow';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import { VISIBILITY_OPTIONS } from '../../components/Profile/visibilityOptions';
import AppText from '../../components/Text/AppText';
import SectionHeading from '../../components/Text/SectionHeading';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useEditProfileMutation } from '../../store/api/accountEndpoints';
import { getErrorMessage } from '../../store/api/apiError';
import type { StatVisibility } from '../../store/api/generated/account';
import { showErrorToast } from '../../utils/toasts';

export default function StatVisibilityScreen(): ReactNode {
  const { profile } = useAccount();
  const isOffline = useIsOffline();
  const [editProfile, { isLoading, originalArgs }] = useEditProfileMutation();
  const submittedValue = originalArgs?.editProfileRequest.statVisibility;

  // Not optimistic: the checked option must never claim more privacy than the server enforces.
  const handleSelect = async (
    statVisibility: StatVisibility,
  ): Promise<void> => {
    const { error } = await editProfile({
      editProfileRequest: { statVisibility },
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
    }
  };

  return (
    <ScreenLayout header={<ScreenHeader title="Who sees your money" />}>
      <ScreenScrollView>
        <AppText color="foregroundMuted">
          This covers your profit, your graphs, your big wins and The Haul
          badge.
        </AppText>
        <ListGroup role="radiogroup" aria-label="Visibility">
          {Object.values(VISIBILITY_OPTIONS).map(
            ({ value, label, description, icon }) => (
              <OptionRow
                key={value}
                icon={icon}
                title={label}
                subtitle={description}
                isSelected={value === profile.statVisibility}
                isDisabled={isOffline || isLoading}
                isSubmitting={isLoading && value === submittedValue}
                onPress={() => handleSelect(value)}
              />
            ),
          )}
        </ListGroup>
        <ConnectionHint action="Changing this" />
        <SectionHeading title="Whatever you choose" />
        <ListGroup>
          <ListRow
            icon={Trophy}
            iconColor="highlight"
            title="Leagues keep their books"
            subtitle="Members always see a league’s money in its standings, sessions and feed cards."
            className="py-1"
          />
          <ListRow
            icon={Clock}
            iconColor="info"
            title="Other stats stay visible"
            subtitle="Hours, dinners and win rate."
            className="py-1"
          />
        </ListGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
