import type { Store } from '../db';
import { UserError } from '../i18n/userError';
import { type Project, type ProjectDetails, projectDetailsSchema, type ProjectTarget } from './project';

/** Most recently changed first. */
export function listProjects({ db }: Store): Promise<Project[]> {
  return db.selectFrom('project').selectAll().orderBy('updatedAtMs', 'desc').execute();
}

export async function findProject({ db }: Store, projectId: string): Promise<Project | null> {
  return (await db.selectFrom('project').selectAll().where('id', '=', projectId).executeTakeFirst()) ?? null;
}

export async function createProject(
  store: Store,
  details: Pick<ProjectDetails, 'name'> & Partial<ProjectDetails>,
): Promise<Project> {
  const nowMs = store.getTimeMs();
  const validDetails = projectDetailsSchema.parse({ notes: '', pricePerKg: null, ...details });
  const project = { ...validDetails, id: store.createId(), createdAtMs: nowMs, updatedAtMs: nowMs };
  await store.db.insertInto('project').values(project).execute();
  return project;
}

async function writeProject(
  { db, getTimeMs }: Store,
  projectId: string,
  changes: Partial<ProjectDetails>,
): Promise<Project> {
  const project = await db
    .updateTable('project')
    .set({ ...changes, updatedAtMs: getTimeMs() })
    .where('id', '=', projectId)
    .returningAll()
    .executeTakeFirst();
  if (!project) throw new UserError('projects.missing');
  return project;
}

export async function updateProject(store: Store, projectId: string, details: ProjectDetails): Promise<Project> {
  return writeProject(store, projectId, projectDetailsSchema.parse(details));
}

/** Sets the modification time. Rejects if the project no longer exists. */
export function touchProject(store: Store, projectId: string): Promise<Project> {
  return writeProject(store, projectId, {});
}

/** Call it in the transaction that adds the work, so that a failure leaves no empty project. */
export function resolveProjectTarget(store: Store, { projectId, newName }: ProjectTarget): Promise<Project> {
  return projectId === null ? createProject(store, { name: newName }) : touchProject(store, projectId);
}

export async function deleteProject({ db }: Store, projectId: string): Promise<void> {
  await db.deleteFrom('project').where('id', '=', projectId).execute();
}
