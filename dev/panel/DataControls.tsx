import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { addLines } from '@/lib/projects';
import { resetDatabase } from '../resetDatabase';
import { loadSampleWorkshop } from '../samples';
import { createLargeLineList } from '../samples/largeProject';

export function DataControls(): ReactElement {
  const store = useStore();
  const services = useServices();
  const { showToast } = useToast();
  const loadSamples = useAction('free', async () => {
    await loadSampleWorkshop(store, services);
    showToast({ message: 'Sample workshop loaded' });
  });
  const reset = useAction('free', async () => {
    await resetDatabase(store);
    showToast({ message: 'All data removed' });
  });
  const addLargeProject = useAction('free', (lineCount: number) =>
    addLines(store, { projectId: null, newName: `${lineCount} lines` }, createLargeLineList(lineCount)),
  );
  return (
    <Row>
      <Button label="Load sample workshop" onPress={loadSamples.run} isBusy={loadSamples.isPending} />
      <Button label="Reset" variant="danger" onPress={reset.run} isBusy={reset.isPending} />
      {[1000, 10_000].map((lineCount) => (
        <Button key={lineCount} label={`Add ${lineCount} lines`} onPress={() => addLargeProject.run(lineCount)} />
      ))}
    </Row>
  );
}
