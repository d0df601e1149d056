import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
  createBlankGeometry,
  createDraft,
  createInitialDraft,
  findLastSavedPlate,
  findPlate,
  type PlateLinkParameters,
} from '@/lib/plates';
import { QueryScreen } from '../ui';
import { type EditorMode, PlateEditorScreen } from './PlateEditorScreen';

function SavedPlateEditor({ plateId }: { plateId: string }): ReactElement {
  const { translate } = useLocale();
  const query = useStoreQuery(['editedPlate', plateId], (store) => findPlate(store, plateId));
  return (
    <QueryScreen title={translate('plates.sizesTitle')} query={query}>
      {(plate) => (
        <PlateEditorScreen
          initialMode="sizes"
          initialDraft={createDraft(plate.geometry, plate.gradeCode)}
          openedPlate={plate}
        />
      )}
    </QueryScreen>
  );
}

function NewPlateEditor({ mode, parameters }: { mode: EditorMode; parameters: PlateLinkParameters }): ReactElement {
  const { translate } = useLocale();
  const settings = useSettings();
  const query = useStoreQuery(['lastSavedPlate'], async (store) => ({
    lastPlate: await findLastSavedPlate(store),
  }));
  return (
    <QueryScreen title={translate(mode === 'sketch' ? 'plates.drawTitle' : 'plates.sizesTitle')} query={query}>
      {({ lastPlate }) => {
        const draft = createInitialDraft(parameters, lastPlate, settings);
        const geometry = mode === 'sketch' ? createBlankGeometry(draft.geometry.thicknessMm) : draft.geometry;
        return <PlateEditorScreen initialMode={mode} initialDraft={{ ...draft, geometry }} openedPlate={null} />;
      }}
    </QueryScreen>
  );
}

/** Opens the saved plate that the route's `plateId` names, or else a new one. */
export function PlateEditorRoute({ mode }: { mode: EditorMode }): ReactElement {
  const { plateId, ...parameters } = useLocalSearchParams<PlateLinkParameters & { plateId?: string }>();
  return plateId ? (
    <SavedPlateEditor key={plateId} plateId={plateId} />
  ) : (
    <NewPlateEditor key={JSON.stringify(parameters)} mode={mode} parameters={parameters} />
  );
}
