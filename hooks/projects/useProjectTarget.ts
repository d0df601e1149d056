import { useState } from 'react';
import { type Project, type ProjectTarget, projectTargetSchema } from '@/lib/projects';
import { useProjects } from './useProjects';

export type ProjectTargetState = {
  /** Undefined while loading. */
  projects: Project[] | undefined;
  target: ProjectTarget;
  setTarget: (target: ProjectTarget) => void;
  /** Returns whether the target can be used, and from then on shows its error. */
  validate: () => boolean;
  hasError: boolean;
};

/** The choice of an existing or new project. It starts at `initialProjectId`, or else at the last one changed. */
export function useProjectTarget(initialProjectId?: string): ProjectTargetState {
  const projects = useProjects().data;
  const [chosen, setTarget] = useState<ProjectTarget>();
  const [isValidated, setIsValidated] = useState(false);
  const target = chosen ?? { projectId: initialProjectId ?? projects?.[0]?.id ?? null, newName: '' };
  const isValid = projectTargetSchema.safeParse(target).success;
  const validate = (): boolean => {
    setIsValidated(true);
    return isValid;
  };
  return { projects, target, setTarget, validate, hasError: isValidated && !isValid };
}
