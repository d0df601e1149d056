import { type ReactElement, useMemo } from 'react';
import { useLogoDataUri } from '@/hooks/suppliers/useSuppliers';
import type { RequestContent } from '@/lib/requests';
import { createRequestDocument } from '@/lib/requests/documents';
import { DocumentPreview } from '../documents/DocumentPreview';

export function RequestPreview({ content }: { content: RequestContent }): ReactElement {
  const logoDataUri = useLogoDataUri(content.logoPath);
  const document = useMemo(() => createRequestDocument(content, logoDataUri), [content, logoDataUri]);
  return <DocumentPreview document={document} />;
}
