import { type ReactElement, useState } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useListImport } from '@/hooks/lists/useListImport';
import { addList } from '@/lib/lists/addList';
import { suggestProjectName } from '@/lib/lists/importSheet';
import type { ProjectContents } from '@/lib/projects';
import { ListReviewScreen } from './ListReviewScreen';
import { ListSourceScreen } from './ListSourceScreen';
import { SourceOptions } from './SourceOptions';

/** Imports into the project of `contents` or, without it, into one that the user names or chooses. */
export function ImportScreen({ contents }: { contents?: ProjectContents }): ReactElement {
  const store = useStore();
  const { translate } = useLocale();
  const [text, setText] = useState('');
  const listImport = useListImport();
  const { list } = listImport;
  const project = contents?.project;

  if (!list)
    return <ListSourceScreen projectName={project?.name} text={text} onTextChange={setText} listImport={listImport} />;
  const hasSourceOptions = list.sheets.length > 1 || list.inference !== null;
  return (
    <ListReviewScreen
      key={list.sheetIndex}
      title={translate('lists.review')}
      subtitle={[project?.name, list.fileName].filter(Boolean).join(' · ')}
      rows={list.rows}
      projectId={project?.id}
      defaultProjectName={suggestProjectName(list)}
      renderSourceOptions={(confirmReset) =>
        hasSourceOptions ? <SourceOptions list={list} listImport={listImport} confirmReset={confirmReset} /> : null
      }
      isSourceUnsaved={text.trim() !== ''}
      onChangeSource={listImport.clear}
      saveLines={(target, lines, plateLines) =>
        addList(store, target, { lines, plateLines }, translate('plates.plate'))
      }
    />
  );
}
