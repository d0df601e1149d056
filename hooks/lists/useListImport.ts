import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { UserError } from '@/lib/i18n';
import type { NumberColumns } from '@/lib/lists';
import { loadFileSheets, loadTextSheets } from '@/lib/lists/files/loadSheets';
import { type ImportedList, type ImportRequest, importSheet } from '@/lib/lists/importSheet';

export type ListImport = {
  /** Null until a list has been read. */
  list: ImportedList | null;
  /** From 0 to 1 while reading, else null. */
  progress: number | null;
  errorMessage: string | null;
  readText: (text: string) => void;
  readClipboard: () => void;
  readFile: () => void;
  selectSheet: (sheetIndex: number) => void;
  selectColumns: (columns: NumberColumns) => void;
  clear: () => void;
};

/** Reads a paste or a file up to the review. It writes nothing. */
export function useListImport(): ListImport {
  const { pickFile } = useServices();
  const { sizing } = useSettings();
  const { translate } = useLocale();
  const [list, setList] = useState<ImportedList | null>(null);
  const [progress, setProgress] = useState(0);
  const { mutate, error, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async (loadRequest: () => Promise<ImportRequest | null>) => {
      setProgress(0);
      const request = await loadRequest();
      if (request) setList(await importSheet(request, sizing, setProgress));
    },
    onError: (failure) => {
      if (!(failure instanceof UserError)) console.error('Reading a list failed', failure);
    },
  });
  // A second file picker cannot open over the first.
  const startRead: typeof mutate = (loadRequest) => {
    if (!isPending) mutate(loadRequest);
  };
  const describeError = (failure: Error): string =>
    failure instanceof UserError ? translate(failure.messageKey, failure.values) : translate('lists.readFailed');

  return {
    list,
    progress: isPending ? progress : null,
    errorMessage: error && describeError(error),
    readText: (text) => startRead(async () => ({ sheets: await loadTextSheets(text) })),
    readClipboard: () =>
      startRead(async () => {
        const text = await getStringAsync().catch(() => {
          throw new UserError('lists.clipboardDenied');
        });
        if (text.trim() === '') throw new UserError('lists.emptyClipboard');
        return { sheets: await loadTextSheets(text) };
      }),
    readFile: () =>
      startRead(async () => {
        const file = await pickFile();
        return file && { fileName: file.name, sheets: await loadFileSheets(file) };
      }),
    selectSheet: (sheetIndex) => startRead(async () => list && { ...list, sheetIndex }),
    selectColumns: (numberColumns) => startRead(async () => list && { ...list, numberColumns }),
    clear: () => setList(null),
  };
}
