import { useServices } from '../../services/ServicesContext';
import { showSuccessToast } from '../../utils/toasts';

export function useCopyInviteCode(inviteCode: string): () => void {
  const { clipboard, haptics } = useServices();
  return () => {
    clipboard.setText(inviteCode);
    haptics.trigger('selection');
    showSuccessToast('Invite code copied');
  };
}
