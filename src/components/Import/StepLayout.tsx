import type { ReactNode } from 'react';
import ScreenHeader from '../Layout/ScreenHeader';
import ScreenLayout from '../Layout/ScreenLayout';
import DiscardGuard from '../Sheet/DiscardGuard';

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
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={title} subtitle={subtitle} onBack={onBack} />
      }
      footer={footer}
    >
      {children}
      <DiscardGuard
        hasUnsavedChanges
        message="Nothing has been imported yet."
        onBack={onBack}
      />
    </ScreenLayout>
  );
}
