import type { Store } from '../db';
import { getProfile } from './catalogue';
import type { Profile } from './profile';

const MAX_RECENT_COUNT = 20;

export type ProfileBookmarks = { favourites: Profile[]; recents: Profile[] };

/** Both lists are newest first. */
export async function loadProfileBookmarks({ db }: Store): Promise<ProfileBookmarks> {
  const rows = await db.selectFrom('profileBookmark').selectAll().orderBy('sequence', 'desc').execute();
  const listKind = (kind: string): Profile[] =>
    rows.filter((row) => row.kind === kind).map((row) => getProfile(row.profileId));
  return { favourites: listKind('favourite'), recents: listKind('recent') };
}

export async function setFavouriteProfile({ db }: Store, profileId: string, isFavourite: boolean): Promise<void> {
  if (isFavourite) await db.replaceInto('profileBookmark').values({ kind: 'favourite', profileId }).execute();
  else
    await db.deleteFrom('profileBookmark').where('kind', '=', 'favourite').where('profileId', '=', profileId).execute();
}

export async function recordRecentProfile({ db }: Store, profileId: string): Promise<void> {
  await db.replaceInto('profileBookmark').values({ kind: 'recent', profileId }).execute();
  const newest = db
    .selectFrom('profileBookmark')
    .select('sequence')
    .where('kind', '=', 'recent')
    .orderBy('sequence', 'desc')
    .limit(MAX_RECENT_COUNT);
  await db.deleteFrom('profileBookmark').where('kind', '=', 'recent').where('sequence', 'not in', newest).execute();
}
