import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, type Ref, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'onViewableItemsChanged'> & {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
};

const SPARE_ROW_COUNT = 30;
const NO_SCROLL_ANCHORING = { disabled: true };

/** A list of any length. It fills its parent and recycles rows, so a row keeps no state of its own. */
export function VirtualList<Item>({ data, ...props }: VirtualListProps<Item>): ReactElement {
  // On a hidden screen rows can measure 0, and FlashList then mounts all of them. So rows out of view are withheld.
  const [rowLimit, setRowLimit] = useState(SPARE_ROW_COUNT);
  const lastVisibleIndex = useRef(0);
  useFocusEffect(
    useCallback(() => {
      setRowLimit(Infinity);
      return () => setRowLimit(lastVisibleIndex.current + SPARE_ROW_COUNT);
    }, []),
  );
  const rows = useMemo(() => (data.length > rowLimit ? data.slice(0, rowLimit) : data), [data, rowLimit]);
  return (
    <FlashList
      tabIndex={0}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      {...props}
      data={rows}
      onViewableItemsChanged={({ viewableItems }) => {
        lastVisibleIndex.current = viewableItems.at(-1)?.index ?? lastVisibleIndex.current;
      }}
    />
  );
}
