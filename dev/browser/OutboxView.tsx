import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Row, SPACE, Text } from '@/components/ui';
import type { OutgoingFile } from '@/lib/services';
import { useDevState } from '../devState';
import { outboxState } from './outbox';

const TEXT_FIELDS = ['kind', 'recipient', 'subject', 'body'] as const;

function downloadFile({ name, mimeType, bytes }: OutgoingFile): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function OutboxView(): ReactNode {
  const entry = useDevState(outboxState);
  if (!entry) return null;
  return (
    <View testID="outbox" style={styles.outbox}>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.content}>
        {TEXT_FIELDS.map((field) => (
          <Text key={field} testID={`outbox-${field}`} variant={field === 'body' ? 'caption' : 'label'}>
            {entry[field]}
          </Text>
        ))}
        <View testID="outbox-files" style={styles.content}>
          {entry.attachments.map((file, index) => (
            <Button key={index} label={file.name} onPress={() => downloadFile(file)} />
          ))}
        </View>
      </ScrollView>
      <Row>
        <Button label="Cancel in outbox" onPress={() => entry.close(false)} />
        <Button label="Confirm in outbox" variant="primary" onPress={() => entry.close(true)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  outbox: { gap: SPACE.sm, padding: SPACE.md },
  scroller: { maxHeight: 220 },
  content: { gap: SPACE.xs },
});
