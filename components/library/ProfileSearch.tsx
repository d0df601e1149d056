import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { type SearchItem, useProfileSearch } from '@/hooks/library/useProfileSearch';
import { listFamilies, MAX_NAME_LENGTH, type Profile, SIZINGS } from '@/lib/profiles';
import { Chips, createStyles, EmptyState, ListHeading, SearchField, Segmented, SPACE, VirtualList } from '../ui';
import { ProfileRow } from './ProfileRow';

const SIZING_OPTIONS = SIZINGS.map((sizing) => ({ value: sizing, label: sizing }));

/** The one profile search: the library, adding lines and picking a size all use it. It fills its parent. */
export function ProfileSearch({ onSelect }: { onSelect: (profile: Profile) => void }): ReactElement {
  const { text, setText, family, setFamily, sizing, setSizing, items, isSearching } = useProfileSearch();
  const { translate } = useLocale();
  const styles = useStyles();
  const list = useRef<FlashListRef<SearchItem>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, family, sizing]);

  const familyOptions = listFamilies(sizing).map((value) => ({ value, label: translate(`family.${value}`) }));
  return (
    <View testID="profile-search" style={styles.fill}>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchField
              label={translate('library.search')}
              placeholder={translate('library.searchHint')}
              maxLength={MAX_NAME_LENGTH}
              value={text}
              onChange={setText}
            />
          </View>
          <Segmented
            isLabelHidden
            label={translate('settings.sizing')}
            options={SIZING_OPTIONS}
            value={sizing}
            onChange={setSizing}
          />
        </View>
        <Chips
          isInset
          label={translate('common.profile')}
          options={[{ value: undefined, label: translate('common.all') }, ...familyOptions]}
          value={family}
          onChange={setFamily}
        />
      </View>
      <View testID="profile-results" aria-busy={isSearching} style={styles.fill}>
        <VirtualList
          ref={list}
          data={items}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <ListHeading>{translate(item)}</ListHeading>
            ) : (
              <ProfileRow profile={item} onSelect={onSelect} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={translate('library.noResultsTitle')}
              message={translate('library.noResultsMessage')}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  controls: {
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  searchRow: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
