import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { useRequests } from '@/hooks/requests/useRequests';
import type { ProjectContents } from '@/lib/projects';
import { REQUEST_STATUSES, type RequestStatus, type RequestSummary } from '@/lib/requests';
import { Chips, EmptyState, QueryView, Screen, SPACE, VirtualList } from '../ui';
import { RequestRow } from './RequestRow';

function RequestList({ requests, showsTitles }: { requests: RequestSummary[]; showsTitles: boolean }): ReactElement {
  const { translate } = useLocale();
  const [chosenStatus, setChosenStatus] = useState<RequestStatus | null>(null);
  const usedStatuses = REQUEST_STATUSES.filter((status) => requests.some((request) => request.status === status));
  const statusFilter = usedStatuses.find((status) => status === chosenStatus) ?? null;
  return (
    <>
      {usedStatuses.length > 1 ? (
        <View style={styles.filter}>
          <Chips
            isInset
            label={translate('requests.status')}
            options={[
              { value: null, label: translate('common.all') },
              ...usedStatuses.map((value) => ({ value, label: translate(`requestStatus.${value}`) })),
            ]}
            value={statusFilter}
            onChange={setChosenStatus}
          />
        </View>
      ) : null}
      <VirtualList
        key={statusFilter}
        data={statusFilter ? requests.filter(({ status }) => status === statusFilter) : requests}
        keyExtractor={(request) => request.id}
        renderItem={({ item }) => <RequestRow request={item} showsTitle={showsTitles} />}
        ListEmptyComponent={
          <EmptyState
            icon={FileText}
            title={translate('requests.emptyTitle')}
            message={translate('requests.emptyMessage')}
          />
        }
      />
    </>
  );
}

/** The requests of one project or, without `contents`, all requests. */
export function RequestListScreen({ contents }: { contents?: ProjectContents }): ReactElement {
  const { translate } = useLocale();
  const query = useRequests(contents?.project.id);
  return (
    <Screen layout="fill" title={translate('requests.title')} subtitle={contents?.project.name}>
      <QueryView query={query}>{(requests) => <RequestList requests={requests} showsTitles={!contents} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { paddingBottom: SPACE.md } });
