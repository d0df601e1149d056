import { sql } from 'kysely';
import { insertRows, runTransaction, type Store } from '../db/store';
import { UserError } from '../i18n/userError';
import { listProjectPlateRows, listProjectPlates } from '../plates/plateQueries';
import { computeSheetMassKg, type SavedPlate } from '../plates/savedPlate';
import { getGrade } from '../profiles';
import type { Line } from './line';
import { addLines, listLines } from './lineRepository';
import { type Project, PROJECT_LIMITS } from './project';
import { createProject, findProject, listProjects } from './projectRepository';
import {
  computeLineMassKg,
  type ProfileTotals,
  summarizeByProfile,
  summarizePlate,
  sumTotals,
  type Totals,
} from './totals';

/** `totals` covers lines and plates. */
export type ProjectContents = {
  project: Project;
  lines: Line[];
  plates: SavedPlate[];
  profileTotals: ProfileTotals[];
  totals: Totals;
};
export type ProjectSummary = Project & { massKg: number; pieceCount: number };

function createContents(project: Project, lines: Line[], plates: SavedPlate[]): ProjectContents {
  const profileTotals = summarizeByProfile(lines);
  const totals = sumTotals([...profileTotals, ...plates.map(summarizePlate)]);
  return { project, lines, plates, profileTotals, totals };
}

export function replaceLine({ project, lines, plates }: ProjectContents, changedLine: Line): ProjectContents {
  const changedLines = lines.map((line) => (line.id === changedLine.id ? changedLine : line));
  return createContents(project, changedLines, plates);
}

export async function loadProjectContents(store: Store, projectId: string): Promise<ProjectContents | null> {
  const project = await findProject(store, projectId);
  if (!project) return null;
  return createContents(project, await listLines(store, projectId), await listProjectPlates(store, projectId));
}

type Subtotal = { projectId: string; massKg: number; pieceCount: number };

async function listLineSubtotals({ db }: Store): Promise<Subtotal[]> {
  const groups = await db
    .selectFrom('line')
    .select(['projectId', 'profileId', 'gradeCode'])
    .select([sql<number>`sum(lengthMm * quantity)`.as('lengthMm'), sql<number>`sum(quantity)`.as('pieceCount')])
    .groupBy(['projectId', 'profileId', 'gradeCode'])
    .execute();
  return groups.map((group) => ({ ...group, massKg: computeLineMassKg({ ...group, quantity: 1 }) }));
}

async function listPlateSubtotals({ db }: Store): Promise<Subtotal[]> {
  const rows = await db
    .selectFrom('plate')
    .select(['projectId', 'gradeCode', 'quantity', 'netAreaMm2'])
    .select(sql<number>`json_extract(geometryJson, '$.thicknessMm')`.as('thicknessMm'))
    .where('projectId', 'is not', null)
    .$narrowType<{ projectId: string }>()
    .execute();
  return rows.map(({ projectId, gradeCode, quantity, netAreaMm2, thicknessMm }) => ({
    projectId,
    massKg: computeSheetMassKg(netAreaMm2 * quantity, thicknessMm, getGrade(gradeCode).densityKgM3),
    pieceCount: quantity,
  }));
}

/** Sums in SQL, so the list of projects never loads their lines. */
export async function listProjectSummaries(store: Store): Promise<ProjectSummary[]> {
  const projects = await listProjects(store);
  const subtotals = [...(await listLineSubtotals(store)), ...(await listPlateSubtotals(store))];
  const summariesById = new Map(projects.map((project) => [project.id, { ...project, massKg: 0, pieceCount: 0 }]));
  for (const { projectId, massKg, pieceCount } of subtotals) {
    const summary = summariesById.get(projectId);
    if (!summary) continue;
    summary.massKg += massKg;
    summary.pieceCount += pieceCount;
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
    const plateRows = await listProjectPlateRows(store, projectId);
    const plateCopies = plateRows.map((row) => ({ ...row, id: store.createId(), projectId: copy.id }));
    await insertRows(store, 'plate', plateCopies);
    return addLines(store, { projectId: copy.id, newName: '' }, source.lines);
  });
}
