import type { ReactElement } from 'react';
import { ImportScreen } from '@/components/lists/ImportScreen';

export default function ImportRoute(): ReactElement {
  return <ImportScreen />;
}
