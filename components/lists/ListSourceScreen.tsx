import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import type { ListImport } from '@/hooks/lists/useListImport';
import { Button, Card, ListRow, Screen, TextField, useLeaveGuard } from '../ui';
import { ImportStatus } from './ImportStatus';

type ListSourceScreenProps = {
  projectName?: string;
  text: string;
  onTextChange: (text: string) => void;
  listImport: ListImport;
};

const IMPERIAL_EXAMPLE = `4 W8x31 @ 12'-6"\n2 HSS4x4x1/4 x 10' A500\n6 L3x3x1/4 18 1/2"`;

export function ListSourceScreen({ projectName, text, onTextChange, listImport }: ListSourceScreenProps): ReactElement {
  const { translate, formatter } = useLocale();
  const hasText = text.trim() !== '';
  useLeaveGuard(hasText);
  return (
    <Screen
      title={translate('projects.importList')}
      subtitle={projectName}
      footer={
        <>
          <ImportStatus listImport={listImport} />
          <Button
            variant="primary"
            icon={hasText ? ListChecks : ClipboardPaste}
            label={translate(hasText ? 'lists.review' : 'lists.paste')}
            isBusy={listImport.progress !== null}
            onPress={hasText ? () => listImport.readText(text) : listImport.readClipboard}
          />
        </>
      }
    >
      <Card>
        <ListRow
          icon={FileSpreadsheet}
          title={translate('lists.pickFile')}
          subtitle="Excel (.xlsx), CSV, TSV"
          hasChevron
          onPress={listImport.readFile}
        />
      </Card>
      <TextField
        multiline
        label={translate('lists.textLabel')}
        placeholder={formatter.units === 'imperial' ? IMPERIAL_EXAMPLE : translate('lists.example')}
        hint={translate('lists.textHint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChange={onTextChange}
      />
    </Screen>
  );
}
