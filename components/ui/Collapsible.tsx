import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './layout';
import { Icon, Text } from './Text';
import { SPACE, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

type CollapsibleProps = { title: string; summary?: ReactNode; isInitiallyOpen?: boolean; children: ReactNode };

export function Collapsible({ title, summary, isInitiallyOpen = false, children }: CollapsibleProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <Card>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {summary}
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isOpen ? <View style={styles.content}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.md, paddingTop: 0 },
});
