import { useStore } from '@/contexts/StoreContext';
import {
  loadProfileBookmarks,
  type Profile,
  type ProfileBookmarks,
  recordRecentProfile,
  setFavouriteProfile,
} from '@/lib/profiles';
import { useAction } from '../useAction';
import { useStoreQuery } from '../useStoreQuery';

const NO_BOOKMARKS: ProfileBookmarks = { favourites: [], recents: [] };

export function useProfileBookmarks(): ProfileBookmarks {
  return useStoreQuery(['profileBookmarks'], loadProfileBookmarks).data ?? NO_BOOKMARKS;
}

export function useFavourite(profile: Profile): { isFavourite: boolean; toggleFavourite: () => void } {
  const store = useStore();
  const isFavourite = useProfileBookmarks().favourites.some(({ id }) => id === profile.id);
  const toggle = useAction('free', () => setFavouriteProfile(store, profile.id, !isFavourite));
  return { isFavourite, toggleFavourite: toggle.run };
}

export function useRecordRecentProfile(): (profileId: string) => void {
  const store = useStore();
  return useAction('free', (profileId: string) => recordRecentProfile(store, profileId)).run;
}
