import { MAX_SEARCH_LENGTH } from '@fanlight/contracts/fields';
import { useEffect, useEffectEvent, useState } from 'react';
import { colors } from '../styles/tokens';
import { TextBox } from './forms/TextBox';
import { IconButton } from './IconButton';

const DEBOUNCE_DELAY_MS = 250;

/** Holds the typed text itself and calls `onSearch(text)` after a pause, so typing re-renders no list. */
export function SearchField({ placeholder, onSearch, ...inputProps }) {
  const [text, setText] = useState('');
  const emitSearch = useEffectEvent(() => onSearch(text.trim()));

  useEffect(() => {
    const timer = setTimeout(() => emitSearch(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            iconSize={18}
            color={colors.secondaryText}
            onPress={() => setText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
