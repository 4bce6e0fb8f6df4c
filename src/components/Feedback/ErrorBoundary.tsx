import type { ReactNode } from 'react';
import {
  ErrorBoundary as ReactErrorBoundary,
  type FallbackProps,
} from 'react-error-boundary';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import ErrorView from './ErrorView';

function renderFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View className="flex-1 bg-background px-5">
      <ErrorView
        title="Something went wrong"
        message="Homefelt couldn’t show this screen. Everything you logged is safe."
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

export default function ErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ReactErrorBoundary
      fallbackRender={renderFallback}
      onError={error => crashReporter.recordError(error)}
    >
      {children}
    </ReactErrorBoundary>
  );
}
