import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ListImport } from '@/hooks/lists/useListImport';
import { Banner } from '../ui';

export function ImportStatus({
  listImport: { progress, errorMessage },
}: {
  listImport: ListImport;
}): ReactElement | null {
  const { translate } = useLocale();
  if (errorMessage) return <Banner tone="error" message={errorMessage} />;
  return progress === null ? null : (
    <Banner message={translate('lists.reading', { percent: Math.round(progress * 100) })} />
  );
}
