import { MAX_NAME_LENGTH } from '@skinscan/domain/limits';
import { useRef, useState, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';

interface Props {
  onType(text: string): void;
  autoFocus?: boolean;
}

/** It keeps its own text, so that a keystroke waits for no drawing before its search starts. */
export function SearchField({ onType, autoFocus }: Props) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [hasText, setHasText] = useState(false);

  function onChangeText(text: string) {
    onType(text);
    setHasText(text !== '');
  }

  function clear() {
    input.current?.clear();
    input.current?.focus();
    onChangeText('');
  }

  return (
    <Field
      ref={input}
      label="Product name or brand"
      hideLabel
      placeholder="Product name or brand"
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      onChangeText={onChangeText}
      leading={<Icon name="magnify" />}
      trailing={
        hasText && <IconButton icon="close" label="Clear the search" colour="muted" onPress={clear} />
      }
    />
  );
}
