import type { ReactElement } from 'react';
import { PlateEditorRoute } from '@/components/plates/PlateEditorRoute';

export default function DrawRoute(): ReactElement {
  return <PlateEditorRoute mode="sketch" />;
}
