import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { type SheetState, useSheet } from '@/hooks/useSheet';
import type { Supplier } from '@/lib/suppliers';
import type { SupplierSubject } from '../../suppliers/SupplierSheet';
import { useShowMenu } from '../../ui';

type SupplierPicker = { open: () => Promise<void>; newSupplierSheet: SheetState<SupplierSubject> };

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

/** Picks a supplier or adds one, without leaving the composer. The caller renders `newSupplierSheet`. */
export function useSupplierPicker(suppliers: Supplier[], onSelect: (supplier: Supplier) => void): SupplierPicker {
  const { translate } = useLocale();
  const showMenu = useShowMenu();
  const newSupplierSheet = useSheet<SupplierSubject>();
  useOnSupplierAdded(suppliers, onSelect);
  const open = (): Promise<void> =>
    showMenu(translate('suppliers.supplier'), [
      ...suppliers.map((supplier) => ({
        label: supplier.name,
        description: supplier.email,
        onPress: () => onSelect(supplier),
      })),
      { icon: Plus, label: translate('suppliers.new'), onPress: () => newSupplierSheet.open({}) },
      { icon: BookOpen, label: translate('guide.title'), onPress: () => router.navigate('/guide?pick=1') },
    ]);
  return { open, newSupplierSheet };
}
