import { useDeferredValue, useMemo, useState } from 'react';
import { useSettings } from '@/contexts/SettingsContext';
import type { MessageKey } from '@/lib/i18n';
import { type Family, FAMILY_INFO, type Profile, searchProfiles, type Sizing } from '@/lib/profiles';
import { useSaveSettings } from '../useSaveSettings';
import { useProfileBookmarks } from './useProfileBookmarks';

/** A profile, or the heading of the profiles that follow. */
export type SearchItem = Profile | MessageKey;

export type ProfileSearchState = {
  text: string;
  setText: (text: string) => void;
  family: Family | undefined;
  setFamily: (family: Family | undefined) => void;
  sizing: Sizing;
  setSizing: (sizing: Sizing) => void;
  items: SearchItem[];
  /** `items` are still those of earlier text. */
  isSearching: boolean;
};

const VISIBLE_RECENT_COUNT = 5;

function createGroup(heading: MessageKey, profiles: Profile[]): SearchItem[] {
  return profiles.length > 0 ? [heading, ...profiles] : [];
}

export function useProfileSearch(): ProfileSearchState {
  const { sizing } = useSettings();
  const saveSettings = useSaveSettings();
  const { favourites, recents } = useProfileBookmarks();
  const [text, setText] = useState('');
  const [chosenFamily, setFamily] = useState<Family>();
  const family = chosenFamily && FAMILY_INFO[chosenFamily].sizing === sizing ? chosenFamily : undefined;
  // Rendering rows must not delay the next keystroke.
  const query = useDeferredValue(text);

  const items = useMemo(() => {
    const results = searchProfiles(query, { sizing, family });
    if (query.trim() !== '' || family) return results;
    const otherRecents = recents.filter((recent) => !favourites.some(({ id }) => id === recent.id));
    const shortcuts = [
      ...createGroup('library.favourites', favourites),
      ...createGroup('library.recents', otherRecents.slice(0, VISIBLE_RECENT_COUNT)),
    ];
    return shortcuts.length > 0 ? [...shortcuts, ...createGroup('library.allProfiles', results)] : results;
  }, [query, sizing, family, favourites, recents]);

  return {
    text,
    setText,
    family,
    setFamily,
    sizing,
    setSizing: (next) => saveSettings.run({ sizing: next }),
    items,
    isSearching: query !== text,
  };
}
