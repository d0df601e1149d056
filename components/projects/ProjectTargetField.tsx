import type { ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ProjectTargetState } from '@/hooks/projects/useProjectTarget';
import { PROJECT_LIMITS } from '@/lib/projects';
import { SelectField, TextField } from '../ui';

/** Chooses an existing project or names a new one. */
export function ProjectTargetField({ state }: { state: ProjectTargetState }): ReactNode {
  const { translate } = useLocale();
  const { projects, target, setTarget, hasError } = state;
  if (!projects) return null;
  const options = [
    { value: null, label: translate('projects.new') },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      {projects.length > 0 ? (
        <SelectField
          label={translate('projects.project')}
          options={options}
          value={target.projectId}
          onChange={(projectId) => setTarget({ ...target, projectId })}
        />
      ) : null}
      {target.projectId === null ? (
        <TextField
          label={translate('projects.name')}
          value={target.newName}
          onChange={(newName) => setTarget({ ...target, newName })}
          error={hasError ? translate('field.nameLength', { max: PROJECT_LIMITS.maxNameLength }) : undefined}
        />
      ) : null}
    </>
  );
}
