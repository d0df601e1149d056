import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useRequests } from '@/hooks/requests/useRequests';
import { ListRow } from '../ui';
import { RequestRow } from './RequestRow';

/** Only the newest request and a link to the rest, so that the cut list stays in view. */
export function ProjectRequests({ projectId }: { projectId: string }): ReactNode {
  const { translate } = useLocale();
  const requests = useRequests(projectId).data ?? [];
  const [newestRequest] = requests;
  if (!newestRequest) return null;
  return (
    <>
      <RequestRow request={newestRequest} />
      {requests.length > 1 ? (
        <ListRow
          icon={Files}
          hasChevron
          title={translate('requests.title')}
          value={String(requests.length)}
          onPress={() => router.navigate(`/project/${projectId}/requests`)}
        />
      ) : null}
    </>
  );
}
