import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 120;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  /** A control at the end of the field, such as a sort button. */
  action?: ReactNode;
}

export function SearchField({ placeholder, value, onChange, action }: SearchFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={20} color="textMuted" />}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              label={t`Clear search`}
              variant="plain"
              color="textMuted"
              onPress={() => onChange('')}
            />
          )}
          {action}
        </>
      }
    />
  );
}
