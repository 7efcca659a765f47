import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFrame } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';

interface FailureScreenProps {
  kind: 'launchFailed' | 'unexpectedError';
  errorMessage: string;
  onRetry(): void;
}

function FailureScreen({ kind, errorMessage, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <EmptyState
        icon={kind === 'launchFailed' ? 'database-alert-outline' : 'alert-circle-outline'}
        title={t(`common.${kind}.title`)}
        text={t(`common.${kind}.text`)}
      >
        <ActionButton label={t('common.retry')} onPress={onRetry} />
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered selectable>
          {errorMessage}
        </AppText>
      </EmptyState>
    </ScreenFrame>
  );
}

export function LaunchFailedScreen({ errorMessage }: { errorMessage: string }) {
  const { launch } = useRuntime();
  return <FailureScreen kind="launchFailed" errorMessage={errorMessage} onRetry={launch} />;
}

export function UnexpectedErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      kind="unexpectedError"
      errorMessage={String(error)}
      onRetry={resetErrorBoundary}
    />
  );
}
