import type { ReactElement } from 'react';
import { PlateEditorRoute } from '@/components/plates/PlateEditorRoute';

export default function PlateRoute(): ReactElement {
  return <PlateEditorRoute mode="sizes" />;
}
