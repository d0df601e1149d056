import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/contexts/SettingsContext';
import { IconButton } from '../Button';
import { Icon } from '../Text';
import { SPACE } from '../theme';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'placeholder' | 'autoFocus' | 'maxLength'>,
): ReactElement {
  const { translate } = useLocale();
  return (
    <TextField
      {...props}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={{ marginLeft: SPACE.md, marginRight: -SPACE.xs }}>
          <Icon icon={Search} color="textMuted" size={20} />
        </View>
      }
      trailing={
        props.value === '' ? null : (
          <IconButton
            icon={X}
            color="textMuted"
            label={translate('common.clearSearch')}
            onPress={() => props.onChange('')}
          />
        )
      }
    />
  );
}
