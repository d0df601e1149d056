import { sql } from 'kysely';
import { runTransaction, type Store } from '../db/store';
import { UserError } from '../i18n/userError';
import type { Line } from './line';
import { addLines, listLines } from './lineRepository';
import { type Project, PROJECT_LIMITS } from './project';
import { createProject, findProject, listProjects } from './projectRepository';
import { computeLineMassKg, type ProfileTotals, summarizeByProfile, sumTotals, type Totals } from './totals';

export type ProjectContents = { project: Project; lines: Line[]; profileTotals: ProfileTotals[]; totals: Totals };
export type ProjectSummary = Project & { massKg: number; pieceCount: number };

export async function loadProjectContents(store: Store, projectId: string): Promise<ProjectContents | null> {
  const project = await findProject(store, projectId);
  if (!project) return null;
  const lines = await listLines(store, projectId);
  const profileTotals = summarizeByProfile(lines);
  return { project, lines, profileTotals, totals: sumTotals(profileTotals) };
}

/** Sums in SQL, so the list of projects never loads their lines. */
export async function listProjectSummaries(store: Store): Promise<ProjectSummary[]> {
  const projects = await listProjects(store);
  const groups = await store.db
    .selectFrom('line')
    .select(['projectId', 'profileId', 'gradeCode'])
    .select([sql<number>`sum(lengthMm * quantity)`.as('lengthMm'), sql<number>`sum(quantity)`.as('pieceCount')])
    .groupBy(['projectId', 'profileId', 'gradeCode'])
    .execute();
  const summariesById = new Map(projects.map((project) => [project.id, { ...project, massKg: 0, pieceCount: 0 }]));
  for (const group of groups) {
    const summary = summariesById.get(group.projectId);
    if (!summary) continue;
    summary.massKg += computeLineMassKg({ ...group, quantity: 1 });
    summary.pieceCount += group.pieceCount;
  }
  return [...summariesById.values()];
}

/** `nameSuffix` is the translated "(copy)". */
export function duplicateProject(outerStore: Store, projectId: string, nameSuffix: string): Promise<Project> {
  return runTransaction(outerStore, async (store) => {
    const source = await loadProjectContents(store, projectId);
    if (!source) throw new UserError('projects.missing');
    const name = `${source.project.name.slice(0, PROJECT_LIMITS.maxNameLength - nameSuffix.length - 1)} ${nameSuffix}`;
    const copy = await createProject(store, { ...source.project, name });
    return addLines(store, { projectId: copy.id, newName: '' }, source.lines);
  });
}
