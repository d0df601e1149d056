import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import type { DocumentModel } from '@/lib/documents';
import { getTranslator } from '@/lib/i18n';
import { LogoImage } from '../suppliers/LogoImage';
import { createStyles, SPACE, Text, VirtualList } from '../ui';
import { type PlainBlock, PreviewBlock } from './PreviewBlock';
import { listTableRowItems, PreviewTableRow, type TableRowItem } from './PreviewTableRow';

type PreviewItem = PlainBlock | TableRowItem;

/** Each table row is a list item of its own, so that only the rows in view are mounted. */
function listPreviewItems({ language, blocks }: DocumentModel): PreviewItem[] {
  return [
    ...blocks.flatMap((block): PreviewItem[] => (block.kind === 'table' ? listTableRowItems(block) : [block])),
    { kind: 'note', text: getTranslator(language)('sharing.madeWith') },
  ];
}

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  return item.kind === 'tableRow' ? <PreviewTableRow {...item} /> : <PreviewBlock block={item} />;
}

/** The content of a document's PDF, reflowed to the width of the screen. It fills its parent. */
export function DocumentPreview({ document }: { document: DocumentModel }): ReactElement {
  const styles = useStyles();
  const items = useMemo(() => listPreviewItems(document), [document]);
  return (
    <View testID="document-preview" style={styles.page}>
      <VirtualList
        testID="preview-list"
        data={items}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {document.title}
              </Text>
              <Text>{document.subtitle}</Text>
            </View>
            {document.logoDataUri ? <LogoImage dataUri={document.logoDataUri} /> : null}
          </View>
        }
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  content: { padding: SPACE.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    marginBottom: SPACE.md,
    paddingBottom: SPACE.md,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
  titles: { flexShrink: 1 },
}));
