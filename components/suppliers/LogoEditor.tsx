import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useLocale } from '@/contexts/SettingsContext';
import { useStore } from '@/contexts/StoreContext';
import { useLogoDataUri } from '@/hooks/suppliers/useSuppliers';
import { useAction } from '@/hooks/useAction';
import { deleteLogo, LOGO_IMAGE_OPTIONS, saveLogo } from '@/lib/suppliers';
import { Button, Row, Section, useConfirm } from '../ui';
import { LogoImage } from './LogoImage';

/** A change to the logo is stored at once. */
export function LogoEditor(): ReactElement {
  const store = useStore();
  const { files, images } = useServices();
  const { translate } = useLocale();
  const confirm = useConfirm();
  const dataUri = useLogoDataUri();
  const chooseLogo = useAction('free', async () => {
    const imageUri = await images.pick();
    if (imageUri !== null) await saveLogo(store, files, await images.encode(imageUri, LOGO_IMAGE_OPTIONS));
  });
  const removeLogo = useAction('free', async () => {
    const title = translate('company.deleteLogoTitle');
    if (await confirm({ title, confirmLabel: translate('common.delete'), isDestructive: true }))
      await deleteLogo(store, files);
  });
  return (
    <Section title={translate('company.logo')}>
      {dataUri ? <LogoImage dataUri={dataUri} /> : null}
      <Row>
        <Button
          icon={ImagePlus}
          label={translate('company.chooseLogo')}
          isBusy={chooseLogo.isPending}
          onPress={chooseLogo.run}
        />
        {dataUri ? <Button variant="danger" label={translate('company.deleteLogo')} onPress={removeLogo.run} /> : null}
      </Row>
    </Section>
  );
}
