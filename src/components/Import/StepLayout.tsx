import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import ScreenHeader from '../Layout/ScreenHeader';
import ScreenLayout from '../Layout/ScreenLayout';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface StepLayoutProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Called for the header's button, Android's back button and the back gesture. */
  onBack(): void;
  children: ReactNode;
}

/** The layout of a step from which going back leads to an earlier step. */
export default function StepLayout({
  title,
  subtitle,
  footer,
  onBack,
  children,
}: StepLayoutProps): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} />
      }
      footer={footer}
    >
      {children}
    </ScreenLayout>
  );
}
