import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Database from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useLocale } from '@/contexts/SettingsContext';
import type { OpenFailure } from '@/lib/db';
import { Button, EmptyState, Screen } from '../ui';

export function DatabaseFailureScreen({
  failure,
  onRetry,
}: {
  failure: OpenFailure;
  onRetry: () => void;
}): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen title="Stalo" isTab>
      <EmptyState icon={Database} title={translate('failure.databaseTitle')} message={translate(`failure.${failure}`)}>
        <Button label={translate('common.retry')} variant="primary" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces one screen that failed to render. The rest of the app keeps working. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen title="Stalo">
      <EmptyState icon={CircleAlert} title={translate('failure.crashTitle')} message={translate('failure.dataIsSafe')}>
        <Button label={translate('common.retry')} variant="primary" onPress={resetErrorBoundary} />
        <Button label={translate('failure.goToLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
