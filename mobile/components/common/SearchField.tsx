import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputPill } from './InputPill';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

export function SearchField({ value, onChange, placeholder }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  return (
    <InputPill
      role="searchbox"
      accessibilityLabel={label}
      icon="search"
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" label={t('common.clearSearch')} color="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}
