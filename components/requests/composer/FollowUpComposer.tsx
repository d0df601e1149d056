import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useProjectContents } from '@/hooks/projects/useProjects';
import { createFollowUpSource, createProjectSource, followUpActionSchema, type SupplierRequest } from '@/lib/requests';
import { Button } from '../../ui';
import { OutdatedListBanner } from '../OutdatedListBanner';
import { Composer } from './Composer';

/** Starts from a stored request; the route's `action` says what becomes of it. */
export function FollowUpComposer({ request }: { request: SupplierRequest }): ReactElement {
  const { translate } = useLocale();
  const { action } = useLocalSearchParams<{ action?: string }>();
  const contents = useProjectContents(request.projectId ?? '').data;
  const [usesCurrentList, setUsesCurrentList] = useState(false);
  const source = createFollowUpSource(request, followUpActionSchema.parse(action));
  if (usesCurrentList && contents) {
    return <Composer source={{ ...source, ...createProjectSource(contents, source.kind) }} />;
  }
  const header = (
    <OutdatedListBanner request={request}>
      {request.listChecksum === null ? null : (
        <Button label={translate('requests.useCurrentList')} onPress={() => setUsesCurrentList(true)} />
      )}
    </OutdatedListBanner>
  );
  return <Composer source={source} header={header} />;
}
