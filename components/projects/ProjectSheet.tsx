import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useSubmit } from '@/hooks/useSubmit';
import {
  createProject,
  type Project,
  PROJECT_LIMITS,
  type ProjectDetails,
  projectDetailsSchema,
  updateProject,
} from '@/lib/projects';
import { DISPLAY_UNITS } from '@/lib/units';
import { Button, DecimalField, FormTextField, Sheet, type SheetControl } from '../ui';

/** Edits `project`, or creates one and opens it. */
export function ProjectSheet({ project, ...control }: SheetControl & { project?: Project }): ReactElement {
  const store = useStore();
  const { translate, formatter } = useLocale();
  const { currencyCode } = useSettings();
  const form = useForm<ProjectDetails>({
    defaultValues: project ?? { name: '', notes: '', pricePerKg: null },
    resolver: standardSchemaResolver(projectDetailsSchema),
  });
  const { errors, isDirty } = form.formState;
  const submit = useSubmit(form, 'paid', async (details) => {
    const saved = await (project ? updateProject(store, project.id, details) : createProject(store, details));
    control.onClose();
    if (!project) router.navigate(`/project/${saved.id}`);
  });
  const massUnit = DISPLAY_UNITS.kg[formatter.units];

  return (
    <Sheet {...control} title={translate(project ? 'projects.details' : 'projects.new')} isDirty={isDirty}>
      <FormTextField
        control={form.control}
        name="name"
        label={translate('projects.name')}
        autoFocus={!project}
        onSubmit={submit.run}
        invalidMessage={translate('field.nameLength', { max: PROJECT_LIMITS.maxNameLength })}
      />
      <FormTextField
        control={form.control}
        name="notes"
        multiline
        label={translate('projects.notes')}
        invalidMessage={translate('field.tooLong', { max: PROJECT_LIMITS.maxNotesLength })}
      />
      <Controller
        control={form.control}
        name="pricePerKg"
        render={({ field }) => (
          <DecimalField
            {...field}
            label={translate('projects.price', { unit: massUnit.symbol })}
            unitSymbol={`${currencyCode}/${massUnit.symbol}`}
            displayFactor={1 / massUnit.factor}
            error={
              errors.pricePerKg
                ? translate('projects.priceRange', { max: Math.floor(PROJECT_LIMITS.maxPricePerKg / massUnit.factor) })
                : undefined
            }
          />
        )}
      />
      <Button
        variant="primary"
        label={translate(project ? 'common.save' : 'common.create')}
        isBusy={submit.isPending}
        onPress={submit.run}
      />
    </Sheet>
  );
}
