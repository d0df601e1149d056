import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSavedCalculations } from '@/hooks/tools/useSavedCalculations';
import { useAction } from '@/hooks/useAction';
import { type CalculationSummary, deleteSavedCalculation } from '@/lib/tools/savedCalculations';
import { EmptyState, IconButton, ListRow, QueryView, Screen, SwipeToDelete, useConfirm, VirtualList } from '../ui';

function CalculationRow({ summary, onDelete }: { summary: CalculationSummary; onDelete: () => void }): ReactElement {
  const { translate, formatter } = useLocale();
  const { id, toolId, name, savedAtMs } = summary;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <ListRow
        testID="saved-calculation"
        title={name}
        subtitle={`${translate(`${toolId}.title`)} · ${formatter.formatDate(savedAtMs)}`}
        accessory={
          <IconButton
            icon={Trash}
            color="textMuted"
            label={translate('common.deleteNamed', { name })}
            onPress={onDelete}
          />
        }
        onPress={() => router.navigate({ pathname: `/tools/${toolId}`, params: { calculationId: id } })}
      />
    </SwipeToDelete>
  );
}

export function SavedCalculationsScreen(): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const confirm = useConfirm();
  const query = useSavedCalculations();
  const deleteCalculation = useAction('free', async ({ id, name }: CalculationSummary) => {
    const isConfirmed = await confirm({
      title: translate('savedCalculations.deleteTitle', { name }),
      message: translate('savedCalculations.deleteMessage'),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteSavedCalculation(store, id);
  });

  return (
    <Screen layout="fill" title={translate('savedCalculations.title')}>
      <QueryView query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              icon={Save}
              title={translate('savedCalculations.emptyTitle')}
              message={translate('savedCalculations.emptyMessage')}
            />
          ) : (
            <VirtualList
              data={summaries}
              keyExtractor={(summary) => summary.id}
              renderItem={({ item }) => <CalculationRow summary={item} onDelete={() => deleteCalculation.run(item)} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
