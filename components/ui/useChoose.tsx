import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Keyboard, View } from 'react-native';
import { useShowDialog } from '@/contexts/DialogContext';
import { useLocale } from '@/contexts/SettingsContext';
import { Button } from './Button';
import { DialogBody } from './Dialog';
import { Card } from './layout';
import { ListRow } from './ListRow';
import type { Option } from './Segmented';
import { Icon } from './Text';
import { SPACE } from './theme';

export type Choice<Value> = {
  title: string;
  options: readonly (Option<Value> & { icon?: LucideIcon })[];
  selectedValue?: Value;
};

/** Lets the user pick from a list. Resolves to undefined if it is dismissed. */
export function useChoose(): <Value>(menu: Choice<Value>) => Promise<Value | undefined> {
  const showDialog = useShowDialog();
  const { translate } = useLocale();
  return <Value,>({ title, options, selectedValue }: Choice<Value>) => {
    Keyboard.dismiss();
    const checkMark = (
      <View style={{ paddingHorizontal: SPACE.lg }}>
        <Icon icon={Check} color="accentText" />
      </View>
    );
    return showDialog<Value>((close) => (
      <DialogBody title={title} buttons={<Button label={translate('common.cancel')} onPress={close} />}>
        <Card>
          {options.map(({ value, label, description, icon }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={description}
              icon={icon}
              accessory={value === selectedValue ? checkMark : null}
              onPress={() => close(value)}
            />
          ))}
        </Card>
      </DialogBody>
    ));
  };
}

export type MenuItem = { label: string; description?: string; icon?: LucideIcon; onPress: () => void };

/** Shows a menu of commands. The chosen one runs after the menu has closed, so it may open a dialog or a system sheet. */
export function useShowMenu(): (title: string, items: MenuItem[]) => Promise<void> {
  const choose = useChoose();
  return async (title, items) => {
    const chosen = await choose({ title, options: items.map((item) => ({ ...item, value: item })) });
    chosen?.onPress();
  };
}
