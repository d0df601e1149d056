import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { openDatabase, type OpenFailure, type Store } from '@/lib/db';
import { getDefaultSettings, loadSettings, type Settings } from '@/lib/settings';

export type Startup = { settings: Settings } & (
  | { status: 'loading' }
  | { status: 'ready'; store: Store }
  | { status: 'failed'; failure: OpenFailure; retry: () => void }
);

/** Opens the database and keeps the settings current. Until then, the device's defaults apply. */
export function useStartup(): Startup {
  const { database, deviceLocale, getTimeMs, createId } = useServices();
  // 'static' exempts the connection from the refresh that follows every action.
  const opening = useQuery({ queryKey: ['database'], queryFn: () => openDatabase(database), staleTime: 'static' });
  const db = opening.data?.ok ? opening.data.db : undefined;
  const store = useMemo(() => db && { db, getTimeMs, createId }, [db, getTimeMs, createId]);
  const stored = useQuery({
    queryKey: ['settings'],
    queryFn: store ? () => loadSettings(store, deviceLocale) : skipToken,
  });

  if (store && stored.data) return { status: 'ready', store, settings: stored.data };
  const settings = getDefaultSettings(deviceLocale);
  if (opening.data?.ok === false)
    return { status: 'failed', settings, failure: opening.data.failure, retry: opening.refetch };
  if (stored.isError) return { status: 'failed', settings, failure: 'damaged', retry: stored.refetch };
  return { status: 'loading', settings };
}
