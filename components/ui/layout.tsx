import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyRowHost } from './fields/KeyRow';
import { Text } from './Text';
import { createStyles, LAYOUT, RADIUS, SPACE } from './theme';

/** Whether there is room for a drawing beside its form. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= LAYOUT.wideBreakpoint;
}

export function Column({ gap = 'lg', children }: { gap?: keyof typeof SPACE; children: ReactNode }): ReactElement {
  return <View style={{ gap: SPACE[gap] }}>{children}</View>;
}

/** Equal cells side by side. They wrap when a cell would be narrower than `minCellWidth` at the user's text size. */
export function Row({ minCellWidth = 130, children }: { minCellWidth?: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <KeyRowHost>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child) => (
            <View key={child.key} style={[styles.cell, { flexBasis: minCellWidth * fontScale }]}>
              {child}
            </View>
          ))}
      </KeyRowHost>
    </View>
  );
}

/** Two panes: side by side when wide, else stacked. */
export function SplitView({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const paneStyle = [styles.pane, isWide ? styles.widePane : null];
  return (
    <View style={isWide ? styles.wideSplit : styles.pane}>
      <View style={paneStyle}>{first}</View>
      <View style={paneStyle}>{second}</View>
    </View>
  );
}

/** A framed surface. Rows inside it draw their own dividers; other content takes `isPadded`. */
export function Card({ isPadded, children }: { isPadded?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={isPadded ? styles.cardPadding : styles.cardRows}>{children}</View>
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  );
}

/** A section title between the full-width rows of a list. */
export function ListHeading({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.listHeading}>
      <SectionTitle>{children}</SectionTitle>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  cell: { flexGrow: 1, flexShrink: 1 },
  pane: { gap: SPACE.lg },
  widePane: { flex: 1 },
  wideSplit: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl },
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  cardPadding: { padding: SPACE.lg, gap: SPACE.lg },
  // Hides the last row's divider under the frame.
  cardRows: { marginBottom: -1 },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.6, fontSize: 13 },
  listHeading: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
