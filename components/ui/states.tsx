import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { Button } from './Button';
import { Screen } from './Screen';
import { Icon, Text } from './Text';
import { LAYOUT, SPACE, useColors } from './theme';

type EmptyStateProps = { icon: LucideIcon; title: string; message: string; children?: ReactNode };

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon icon={icon} color="textMuted" size={40} />
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { translate } = useLocale();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={translate('common.loading')} />
    </View>
  );
}

export function NotFoundScreen(): ReactElement {
  const { translate } = useLocale();
  return (
    <Screen title="Stalo">
      <EmptyState
        icon={SearchX}
        title={translate('failure.notFoundTitle')}
        message={translate('failure.notFoundMessage')}
      >
        <Button label={translate('failure.goToLibrary')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

type QueryViewProps<Data> = { query: UseQueryResult<Data>; children: (data: Data) => ReactNode };

/** The loading and error states of a query, inside a screen. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { translate } = useLocale();
  if (query.isError) {
    return (
      <EmptyState icon={CircleAlert} title={translate('failure.loadTitle')} message={translate('failure.dataIsSafe')}>
        <Button label={translate('common.retry')} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return query.isPending ? <LoadingState /> : children(query.data);
}

type QueryScreenProps<Data> = {
  title: string;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
};

/** For a route that shows one record: `children` renders its screen, and null means that it does not exist. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.isSuccess) return query.data === null ? <NotFoundScreen /> : children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: 40,
  },
  text: { maxWidth: LAYOUT.dialogWidth, textAlign: 'center' },
  actions: { gap: SPACE.md, marginTop: SPACE.md, minWidth: 200, maxWidth: '100%' },
});
