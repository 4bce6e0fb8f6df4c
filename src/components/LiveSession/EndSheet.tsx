import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { showInfoToast } from '../../utils/toasts';
import ActionButton, { type ActionButtonProps } from '../Button/ActionButton';
import Notice from '../Feedback/Notice';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import EndChecklist from './EndChecklist';
import EndSessionForm from './EndSessionForm';
import { getEndStatus, getRecountAdvice } from './endStatus';
import type { SessionSheetProps } from './useSheetStack';

export default function EndSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const navigation = useNavigation();
  const { nextStep, title, explanation } = getEndStatus(session);
  const canEnd = nextStep === 'lock' || nextStep === 'discard';

  const handleDiscarded = (): void => {
    showInfoToast('Session discarded');
    // The reply can arrive after the user has left, when `goBack` would close another screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const backButton: ActionButtonProps = {
    label: 'Back to the table',
    variant: 'secondary',
    onPress: sheets.popSheet,
  };

  return (
    <Sheet
      isOpen={sheets.topSheet?.kind === 'end'}
      title={title}
      subtitle={explanation}
      hasCloseButton={false}
      onClose={sheets.popSheet}
    >
      {nextStep !== 'discard' && (
        <EndChecklist session={session} sheets={sheets} />
      )}
      {nextStep === 'cashOut' && (
        <SheetFooter>
          <ActionButton {...backButton} />
        </SheetFooter>
      )}
      {nextStep === 'balance' && (
        <>
          <Notice message={getRecountAdvice(session)} />
          <SheetFooter>
            <ActionButton
              label="Balance the table"
              icon={Scale}
              onPress={() => sheets.pushSheet({ kind: 'balance' })}
            />
            <ActionButton {...backButton} />
          </SheetFooter>
        </>
      )}
      {canEnd && (
        <EndSessionForm
          session={session}
          backButton={backButton}
          onDiscarded={handleDiscarded}
        />
      )}
    </Sheet>
  );
}
