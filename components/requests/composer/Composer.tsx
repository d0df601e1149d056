import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale, useSettings } from '@/contexts/SettingsContext';
import { useSupply } from '@/hooks/requests/useSupply';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import {
  type ComposerContext,
  type ComposerSource,
  type ComposerValues,
  composerValuesSchema,
  createComposedInput,
  createComposerDefaults,
  getDefaultSupplyMode,
  getPreviewReference,
  loadComposerContext,
  type RequestContent,
} from '@/lib/requests';
import type { Supplier } from '@/lib/suppliers';
import { QueryScreen, useLeaveGuard } from '../../ui';
import { ComposerForm } from './ComposerForm';
import { ComposerPreview } from './ComposerPreview';

/** `header` is shown above the form. */
type ComposerProps = { source: ComposerSource; header?: ReactNode };

function ComposerSteps({ source, header, context }: ComposerProps & { context: ComposerContext }): ReactElement {
  const settings = useSettings();
  const { getTimeMs } = useServices();
  const supply = useSupply(source, getDefaultSupplyMode(source, context));
  const [previewContent, setPreviewContent] = useState<RequestContent | null>(null);
  const form = useForm<ComposerValues>({
    defaultValues: createComposerDefaults(source, context, settings),
    resolver: standardSchemaResolver(composerValuesSchema),
  });
  const { remark, deliveryAddress } = form.formState.dirtyFields.terms ?? {};
  const hasTypedText = Boolean(remark || deliveryAddress);
  useLeaveGuard(hasTypedText && previewContent === null);

  // The company details can be entered while this form is open.
  const companyAddress = context.company.address;
  useEffect(() => {
    if (form.getValues('terms.deliveryAddress') === '') form.setValue('terms.deliveryAddress', companyAddress);
  }, [form, companyAddress]);

  const openPreview = (supplier: Supplier, { terms }: ComposerValues): void => {
    if (!supply.items) return;
    setPreviewContent({
      ...createComposedInput({ ...source, ...supply.items }, supplier, terms),
      reference: getPreviewReference(source, context, supplier),
      issuedAtMs: getTimeMs(),
      company: context.company,
    });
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
      onPreview={(supplier) => form.handleSubmit((values) => openPreview(supplier, values))()}
    />
  );
}

/** The one composer of quotes and orders: a form, then a preview that sends. */
export function Composer({ source, header }: ComposerProps): ReactElement {
  const { translate } = useLocale();
  const query = useStoreQuery(['composerContext', source.kind, source.projectId, source.origin?.request.id], (store) =>
    loadComposerContext(store, source),
  );
  return (
    <QueryScreen title={translate(`requests.${source.kind}`)} query={query}>
      {(context) => <ComposerSteps source={source} header={header} context={context} />}
    </QueryScreen>
  );
}
