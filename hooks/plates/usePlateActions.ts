import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { sendMail } from '@/lib/documents';
import {
  createPlateDxfFile,
  createPlateMail,
  getPlateTarget,
  type PlateDetails,
  plateDetailsSchema,
  type PlateDraft,
  type PlateInput,
  type SavedPlate,
  savePlate,
} from '@/lib/plates';
import type { ProjectTarget } from '@/lib/projects';
import { useAccessGuard } from '../useAccessGuard';
import { type Action, useAction } from '../useAction';
import { useSubmit } from '../useSubmit';

export type PlateActions = {
  /** The name and quantity, which saving and every export share. */
  form: UseFormReturn<PlateDetails>;
  savedPlate: SavedPlate | null;
  hasUnsavedChanges: boolean;
  /** Sets the name unless the user has typed one. */
  suggestName: (name: string) => void;
  save: Action<[target: ProjectTarget | undefined]>;
  shareDxf: Action<[]>;
  mailDxf: Action<[]>;
  requestPrice: Action<[]>;
};

/** Saves and exports the plate in the editor. `onDone` is called after each action that succeeds. */
export function usePlateActions(draft: PlateDraft, openedPlate: SavedPlate | null, onDone: () => void): PlateActions {
  const store = useStore();
  const services = useServices();
  const { translate, formatter } = useLocale();
  const { showToast } = useToast();
  const checkAccess = useAccessGuard('paid');
  const [saved, setSaved] = useState({ plate: openedPlate, draft });
  // Known before the first save, so that a double tap cannot create two plates.
  const [plateId] = useState(() => openedPlate?.id ?? store.createId());
  const form = useForm<PlateDetails>({
    defaultValues: { name: openedPlate?.name ?? translate('plates.plate'), quantity: openedPlate?.quantity ?? 1 },
    resolver: standardSchemaResolver(plateDetailsSchema),
  });
  const { isDirty, dirtyFields } = form.formState;

  const suggestName = (name: string): void => {
    if (!dirtyFields.name) form.reset({ ...form.getValues(), name });
  };
  const toInput = (details: PlateDetails): PlateInput => ({
    ...details,
    gradeCode: draft.gradeCode,
    geometry: draft.geometry,
  });
  const writePlate = async (details: PlateDetails, target: ProjectTarget | undefined): Promise<SavedPlate> => {
    const plate = await savePlate(store, toInput(details), { plateId, target });
    setSaved({ plate, draft });
    form.reset(details);
    onDone();
    return plate;
  };

  // As in useSubmit, the paywall comes after validation.
  const save = useAction('free', (target: ProjectTarget | undefined) =>
    form.handleSubmit(async (details) => {
      await checkAccess();
      const { name, projectId } = await writePlate(details, target);
      showToast({
        message: translate('plates.saved', { name }),
        action: projectId
          ? { label: translate('plates.openProject'), onPress: () => router.navigate(`/project/${projectId}`) }
          : undefined,
      });
    })(),
  );
  const shareDxf = useSubmit(form, 'paid', async (details) => {
    await services.shareFile(createPlateDxfFile(toInput(details)));
    onDone();
  });
  const mailDxf = useSubmit(form, 'paid', async (details) => {
    await sendMail(services, createPlateMail(toInput(details), formatter, translate));
    onDone();
  });
  const requestPrice = useSubmit(form, 'paid', async (details) => {
    await writePlate(details, saved.plate ? getPlateTarget(saved.plate) : undefined);
    router.navigate(`/plate/${plateId}/request`);
  });

  return {
    form,
    savedPlate: saved.plate,
    hasUnsavedChanges: isDirty || draft !== saved.draft,
    suggestName,
    save,
    shareDxf,
    mailDxf,
    requestPrice,
  };
}
