import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { useSheet } from '@/hooks/useSheet';
import type { Supplier } from '@/lib/suppliers';
import { SupplierSheet, type SupplierSubject } from '../../suppliers/SupplierSheet';
import { Column, PickerField, Text, useShowMenu } from '../../ui';

type SupplierFieldProps = {
  suppliers: Supplier[];
  selectedId: string;
  isInvalid: boolean;
  onSelect: (supplier: Supplier) => void;
};

/** Calls `onAdded` for a supplier that appears in `suppliers`, whether from the sheet or from the guide. */
function useOnSupplierAdded(suppliers: Supplier[], onAdded: (supplier: Supplier) => void): void {
  const previousSuppliers = useRef(suppliers);
  const handleAdded = useEffectEvent(onAdded);
  useEffect(() => {
    const previousIds = new Set(previousSuppliers.current.map(({ id }) => id));
    const addedSupplier = suppliers.find(({ id }) => !previousIds.has(id));
    previousSuppliers.current = suppliers;
    if (addedSupplier) handleAdded(addedSupplier);
  }, [suppliers]);
}

export function SupplierField({ suppliers, selectedId, isInvalid, onSelect }: SupplierFieldProps): ReactElement {
  const { translate } = useLocale();
  const showMenu = useShowMenu();
  const sheet = useSheet<SupplierSubject>();
  useOnSupplierAdded(suppliers, onSelect);
  const selectedSupplier = suppliers.find(({ id }) => id === selectedId);
  const label = translate('suppliers.supplier');
  const openMenu = (): Promise<void> =>
    showMenu(label, [
      ...suppliers.map((supplier) => ({
        label: supplier.name,
        description: supplier.email,
        onPress: () => onSelect(supplier),
      })),
      { icon: Plus, label: translate('suppliers.new'), onPress: () => sheet.open({}) },
      { icon: BookOpen, label: translate('guide.title'), onPress: () => router.navigate('/guide?pick=1') },
    ]);
  return (
    <Column gap="xs">
      <PickerField
        label={label}
        text={selectedSupplier?.name ?? translate('requests.chooseSupplier')}
        error={isInvalid ? translate('requests.supplierRequired') : undefined}
        onPress={openMenu}
      />
      {selectedSupplier ? (
        <Text variant="caption" color="textMuted">
          {selectedSupplier.email}
        </Text>
      ) : null}
      <SupplierSheet sheet={sheet} />
    </Column>
  );
}
