import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ListImport } from '@/hooks/lists/useListImport';
import { Banner, ProgressBar } from '../ui';

export function ImportStatus({
  listImport: { progress, errorMessage },
}: {
  listImport: ListImport;
}): ReactElement | null {
  const { translate } = useLocale();
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  if (progress === null) return null;
  const message = translate('lists.reading', { percent: Math.round(progress * 100) });
  return (
    <Banner message={message}>
      <ProgressBar label={message} fraction={progress} />
    </Banner>
  );
}
