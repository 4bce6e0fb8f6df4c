import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import ReportQueue from '../../components/Admin/ReportQueue';
import VerificationQueue from '../../components/Admin/VerificationQueue';
import EmptyView from '../../components/Feedback/EmptyView';
import SegmentedControl from '../../components/Input/SegmentedControl';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';

const QUEUES = [
  { value: 'verifications', label: 'Verification' },
  { value: 'reports', label: 'Reports' },
] as const;

type QueueName = (typeof QUEUES)[number]['value'];

export default function AdminScreen({
  navigation,
}: ScreenProps<'Admin'>): ReactNode {
  const { isAdmin } = useAccount();
  const [queueName, setQueueName] = useState<QueueName>('verifications');

  if (!isAdmin) {
    return (
      <ScreenLayout header={<ScreenHeader title="Admin" />}>
        <ScreenScrollView>
          <EmptyView
            icon={Lock}
            title="Admins only"
            message="This screen is for the people who run Homefelt."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title="Admin" subtitle="Oldest first" />}
    >
      <SegmentedControl<QueueName>
        label="Queue"
        options={QUEUES}
        value={queueName}
        onChange={setQueueName}
        className="mx-5 mb-3"
      />
      {queueName === 'verifications' ? <VerificationQueue /> : <ReportQueue />}
    </ScreenLayout>
  );
}
