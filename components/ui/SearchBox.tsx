import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { IconButton } from './Button';
import { Input, type InputProps } from './Input';

const debounceMs = 200;

interface SearchBoxProps extends Pick<InputProps, 'label' | 'autoFocus' | 'ref'> {
  /** Receives the trimmed text after a pause in typing. Pass a stable function, such as a state setter. */
  onSearch(query: string): void;
}

export function SearchBox({ onSearch, ...props }: SearchBoxProps) {
  const [text, setText] = useState('');
  const debouncedSearch = useMemo(() => debounce(onSearch, debounceMs), [onSearch]);
  useEffect(() => () => debouncedSearch.cancel(), [debouncedSearch]);

  function handleChange(nextText: string) {
    setText(nextText);
    debouncedSearch(nextText.trim());
  }

  return (
    <Input
      {...props}
      hideLabel
      icon="search"
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      value={text}
      onChangeText={handleChange}
      onSubmitEditing={() => debouncedSearch.flush()}
      trailing={
        text !== '' && <IconButton icon="close" label="Clear search" onPress={() => handleChange('')} />
      }
    />
  );
}
