import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { useSupply } from '@/hooks/requests/useSupply';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
  type ComposerContext,
  type ComposerSource,
  type ComposerValues,
  composerValuesSchema,
  createComposedInput,
  createComposerDefaults,
  getPreviewReference,
  loadComposerContext,
  type RequestContent,
} from '@/lib/requests';
import { QueryScreen, useLeaveGuard } from '../../ui';
import { ComposerForm } from './ComposerForm';
import { ComposerPreview } from './ComposerPreview';

/** `header` is shown above the form. */
type ComposerProps = { source: ComposerSource; header?: ReactNode };

function ComposerSteps({ source, header, context }: ComposerProps & { context: ComposerContext }): ReactElement {
  const settings = useSettings();
  const { translate } = useLocale();
  const { showToast } = useToast();
  const { getTimeMs } = useServices();
  const supply = useSupply(source);
  const [previewContent, setPreviewContent] = useState<RequestContent | null>(null);
  const form = useForm<ComposerValues>({
    defaultValues: createComposerDefaults(source, context, settings),
    resolver: standardSchemaResolver(composerValuesSchema),
  });
  const { remark, deliveryAddress } = form.formState.dirtyFields.terms ?? {};
  const hasTypedText = Boolean(remark || deliveryAddress);
  useLeaveGuard(hasTypedText && previewContent === null);

  const openPreview = ({ supplierId, terms }: ComposerValues): void => {
    const supplier = context.suppliers.find(({ id }) => id === supplierId);
    if (!supplier || !supply.items) return;
    setPreviewContent({
      ...createComposedInput({ ...source, ...supply.items }, supplier, terms),
      reference: getPreviewReference(source, context, supplier),
      issuedAtMs: getTimeMs(),
      company: context.company,
    });
  };
  // The supplier field cannot take the focus, so its error may be out of view.
  const reportErrors = (errors: FieldErrors<ComposerValues>): void => {
    if (errors.supplierId) showToast({ message: translate('requests.chooseSupplier') });
  };

  if (previewContent)
    return <ComposerPreview source={source} content={previewContent} onEdit={() => setPreviewContent(null)} />;
  return (
    <ComposerForm
      source={source}
      context={context}
      form={form}
      supply={supply}
      header={header}
      onPreview={form.handleSubmit(openPreview, reportErrors)}
    />
  );
}

/** The one composer of quotes and orders: a form, then a preview that sends. */
export function Composer({ source, header }: ComposerProps): ReactElement {
  const { translate } = useLocale();
  const query = useStoreQuery(['composerContext', source.kind, source.origin?.request.id], (store) =>
    loadComposerContext(store, source),
  );
  return (
    <QueryScreen title={translate(`requests.${source.kind}`)} query={query}>
      {(context) => <ComposerSteps source={source} header={header} context={context} />}
    </QueryScreen>
  );
}
