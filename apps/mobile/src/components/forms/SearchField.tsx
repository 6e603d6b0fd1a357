import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends Omit<InputBoxProps, 'icon' | 'trailing' | 'invalid'> {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation('common');
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        input.value !== '' && (
          <IconButton
            icon={X}
            variant="bare"
            label={t('clear')}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
