import { getProfile, type Profile, readGrade, readProfileName, type Sizing } from '../../profiles';
import { parseName } from '../../profiles/names/parseName';
import type { ScanLine } from '../contract';
import { type ComparisonRow, listMismatches } from './compare';
import type { DeliveryLine } from './delivery';
import { isGradeCompatible } from './matchGrade';
import type { OrderItem } from './orderItems';

/** `openCount` falls as the lines of a note are matched. */
type OrderedProfile = { item: OrderItem; profile: Profile; openCount: number };

/** The profile that `name` means by itself, if any, and the ordered items that it may mean. */
function matchProfileName(
  name: string,
  ordered: OrderedProfile[],
  sizing: Sizing,
): { defaultProfile?: Profile; matches: OrderedProfile[] } {
  const reading = readProfileName(name, sizing);
  if (reading.status === 'unknown') return { matches: [] };
  const candidates = reading.status === 'found' ? [reading.profile] : reading.candidates;
  const designations = new Set(candidates.map((candidate) => candidate.designation));
  const statedProcess = parseName(name).process;
  const matches = ordered.filter(
    ({ profile: { designation, process } }) =>
      designations.has(designation) && (!statedProcess || !process || process === statedProcess),
  );
  return { defaultProfile: reading.status === 'found' ? reading.profile : undefined, matches };
}

function readScanLine(scanLine: ScanLine, ordered: OrderedProfile[], id: string): DeliveryLine {
  const { designation, lengthMm, quantity, grade, uncertain } = scanLine;
  const line = { ...createEmptyLine(id), lengthMm, quantity, gradeText: grade ?? '', scannedName: designation };
  const { defaultProfile, matches } = matchProfileName(designation, ordered, ordered[0]?.profile.sizing ?? 'EN');
  const exactMatches = matches.filter(({ item }) => listMismatches(line, item).length === 0);
  const bestMatch = exactMatches.find(({ openCount }) => openCount > 0) ?? exactMatches[0] ?? matches[0];
  if (bestMatch) bestMatch.openCount -= quantity ?? 0;
  const profile = bestMatch?.profile ?? defaultProfile;
  if (!profile) return { ...line, isUncertain: true };
  // An unknown grade is more often a misread than an exotic steel.
  const isGradeKnown =
    readGrade(line.gradeText, profile) !== undefined ||
    matches.some(({ item }) => isGradeCompatible(line.gradeText, item.gradeCode, profile));
  return { ...line, profileId: profile.id, isUncertain: uncertain || !isGradeKnown };
}

/** Where a name leaves the family or process open, the order decides. A nearby size is never substituted. */
export function readDeliveryNote(scanLines: ScanLine[], items: OrderItem[], createId: () => string): DeliveryLine[] {
  const ordered = items.flatMap((item) =>
    item.profileId ? { item, profile: getProfile(item.profileId), openCount: item.quantity } : [],
  );
  return scanLines.map((scanLine) => readScanLine(scanLine, ordered, createId()));
}

export function createEmptyLine(id: string): DeliveryLine {
  const article = { profileId: null, lengthMm: null, plateIndex: null };
  return { ...article, id, gradeText: '', quantity: null, scannedName: '', isUncertain: false };
}

/** The line that delivers what is outstanding on `row`, as ordered. */
export function createOutstandingLine({ article, item, outstandingCount }: ComparisonRow, id: string): DeliveryLine {
  const { profileId, lengthMm, plateIndex } = article;
  const gradeText = item?.gradeCode ?? '';
  return { ...createEmptyLine(id), profileId, lengthMm, plateIndex, gradeText, quantity: outstandingCount || null };
}
