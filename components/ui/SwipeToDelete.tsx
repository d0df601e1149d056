import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Text';
import { createStyles } from './theme';

/** A swipe to the left calls `onDelete`. The row must offer a visible way to delete as well. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const styles = useStyles();
  const handleSwipe = (): void => {
    swipeable.current?.close();
    onDelete();
  };
  const renderUnderlay = (): ReactElement => (
    <View style={styles.underlay}>
      <Icon icon={Trash} color="surface" />
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={72}
      renderRightActions={renderUnderlay}
      onSwipeableOpen={handleSwipe}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  underlay: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.error },
}));
