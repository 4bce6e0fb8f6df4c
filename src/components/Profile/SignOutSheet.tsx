import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTransition, type ReactNode } from 'react';
import { useAuth } from '../../hooks/useAuth';
import { selectPendingWrites } from '../../store/slices/writeQueueSlice';
import { useAppSelector } from '../../store/storeHooks';
import { formatCount } from '../../utils/formatCount';
import Notice from '../Feedback/Notice';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export default function SignOutSheet({
  isOpen,
  onClose,
}: SignOutSheetProps): ReactNode {
  const { signOut } = useAuth();
  const unsentCount = useAppSelector(selectPendingWrites).length;
  const [isSigningOut, startSignOut] = useTransition();

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="You’ll need an email code to get back in."
      confirmLabel="Sign out"
      isSubmitting={isSigningOut}
      onConfirm={() => startSignOut(() => signOut())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          icon={CloudOff}
          color="highlight"
          title={`${formatCount(unsentCount, 'change')} not sent yet`}
          message="Anything unsent stays on this phone, and goes out when you sign in here again."
        />
      )}
    </ConfirmSheet>
  );
}
