import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactNode } from 'react';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import { useNotificationPermission } from '../../components/Notifications/useNotificationPermission';
import SignOutSheet from '../../components/Profile/SignOutSheet';
import { VISIBILITY_OPTIONS } from '../../components/Profile/visibilityOptions';
import AppText from '../../components/Text/AppText';
import DetailLine from '../../components/Text/DetailLine';
import SectionHeading from '../../components/Text/SectionHeading';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';

export default function AccountSettingsScreen({
  navigation: { navigate },
}: ScreenProps<'AccountSettings'>): ReactNode {
  const permission = useNotificationPermission();
  const { email, isAdmin, profile } = useAccount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <ScreenLayout header={<ScreenHeader title="Settings" subtitle={email} />}>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            icon={UserPen}
            title="Name and city"
            subtitle={
              <DetailLine details={[profile.displayName, profile.city.name]} />
            }
            onPress={() => navigate('ProfileEditor')}
          />
          <ListRow
            icon={BadgeCheck}
            iconColor="highlight"
            title="Verification"
            subtitle={
              profile.verified
                ? 'You have the gold check'
                : 'Get the gold check'
            }
            onPress={() => navigate('Verification')}
          />
          <ListRow
            icon={Bell}
            iconColor="info"
            title="Notifications"
            subtitle={permission.isOff ? 'Off' : 'On'}
            onPress={permission.changePermission}
          />
          {isAdmin && (
            <ListRow
              icon={ShieldCheck}
              iconColor="profit"
              title="Admin"
              subtitle="Verification requests and reports"
              onPress={() => navigate('Admin')}
            />
          )}
        </ListGroup>

        <SectionHeading title="Privacy" />
        <ListGroup>
          <ListRow
            icon={Eye}
            iconColor="profit"
            title="Who sees your money"
            subtitle={VISIBILITY_OPTIONS[profile.statVisibility].label}
            onPress={() => navigate('StatVisibility')}
          />
          <ListRow
            icon={Ban}
            iconColor="loss"
            title="Blocked players"
            onPress={() => navigate('BlockedPlayers')}
          />
          <ListRow
            icon={Database}
            iconColor="info"
            title="What Homefelt keeps"
            onPress={() => navigate('StoredData')}
          />
        </ListGroup>

        <SectionHeading title="Account" />
        <ListGroup>
          <ListRow
            icon={LogOut}
            iconColor="foregroundMuted"
            title="Sign out"
            hasChevron={false}
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListRow
            icon={Trash}
            iconColor="loss"
            title="Delete account"
            titleColor="loss"
            onPress={() => navigate('DeleteAccount')}
          />
        </ListGroup>

        <AppText
          variant="caption"
          color="foregroundSubtle"
          className="mt-2 text-center"
        >
          Stats only. No money moves through Homefelt.
        </AppText>
      </ScreenScrollView>
      <SignOutSheet
        isOpen={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </ScreenLayout>
  );
}
