import * as z from 'zod/mini';
import { findProfile, getProfile, type Profile } from '../profiles';
import { storedNumberSchema } from './fields';
import type { Piece } from './tool';

/** A bar and its size in the plane of the work. The profile counts only while that size is one of its sides. */
export const memberSchema = z.object({ profileId: z.string(), sizeMm: storedNumberSchema });

export type Member = z.infer<typeof memberSchema>;

/** Half of the last digit that a size field shows. */
const SIZE_TOLERANCE_MM = 0.005;

export function areSizesEqual(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) <= SIZE_TOLERANCE_MM;
}

export function createMember(profileId: string): Member {
  return { profileId, sizeMm: getProfile(profileId).section.heightMm };
}

/** The side of `profile` that measures `sizeMm`. */
export function findProfileSide({ section }: Profile, sizeMm: number): 'h' | 'b' | undefined {
  if (areSizesEqual(section.heightMm, sizeMm)) return 'h';
  return areSizesEqual(section.widthMm, sizeMm) ? 'b' : undefined;
}

export function findMemberProfile({ profileId, sizeMm }: Member): Profile | undefined {
  const profile = findProfile(profileId);
  return profile && findProfileSide(profile, sizeMm) ? profile : undefined;
}

export function listMemberProfiles(members: Member[]): Profile[] {
  return members.flatMap((member) => findMemberProfile(member) ?? []);
}

/** Keeps a typed size that is a side of `profile`. Otherwise the member takes the profile's height. */
export function applyMemberProfile(member: Member, profile: Profile): Member {
  const keepsTypedSize = !findMemberProfile(member) && findProfileSide(profile, member.sizeMm);
  return { profileId: profile.id, sizeMm: keepsTypedSize ? member.sizeMm : profile.section.heightMm };
}

export function createPiece(member: Member, lengthMm: number, quantity: number, sawDeg: [number, number]): Piece {
  const profile = findMemberProfile(member);
  const side = (profile && findProfileSide(profile, member.sizeMm)) ?? 'h';
  return {
    profile,
    lengthMm,
    quantity,
    endCuts: [
      { angleDeg: sawDeg[0], side },
      { angleDeg: sawDeg[1], side },
    ],
  };
}
