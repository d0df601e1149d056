import { getDefaultGradeCode, listFamilyProfiles, type Profile } from '@/lib/profiles';
import { type LineInput, SQUARE_END_CUTS } from '@/lib/projects';

/** A long, repeatable list over 40 profiles. */
export function createLargeLineList(lineCount: number): LineInput[] {
  const profiles = (['IPE', 'HEA', 'UNP', 'UPE'] as const).flatMap((family) => listFamilyProfiles(family).slice(0, 10));
  return Array.from({ length: lineCount }, (_, index) => {
    const profile = profiles[index % profiles.length] as Profile;
    return {
      profileId: profile.id,
      gradeCode: getDefaultGradeCode(profile),
      lengthMm: 300 + ((index * 7919) % 5101),
      quantity: 1 + (index % 7),
      mark: `P${index + 1}`,
      endCuts: SQUARE_END_CUTS,
    };
  });
}
