import { useId, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@constants/theme';

import { ErrorLine } from './ErrorLine';
import { Text } from './Text';
import { View } from './View';

/** In a browser, Enter leaves the focus in the field, to correct it or to write the next thing. */
const KEEP_FOCUS = Platform.select({ web: { blurOnSubmit: false } });

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Translated text, shown in place of the hint. */
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input. `className` lays out the whole field; `style` reaches the input. */
export function Field({ label, hint, error, className = '', ...input }: FieldProps): ReactElement {
  const noteId = useId();
  const border = error ? 'border-danger web:!outline-danger' : 'border-outline focus:border-brand';
  const height = input.multiline ? 'min-h-28' : 'min-h-12';

  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.placeholder}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`bg-inset text-ink rounded-xl border px-3.5 py-3 font-sans text-[1rem] ${border} ${height}`}
        {...KEEP_FOCUS}
        {...input}
      />
      {error || hint ? (
        <View id={noteId}>
          {error ? <ErrorLine message={error} /> : <Text variant="caption">{hint}</Text>}
        </View>
      ) : null}
    </View>
  );
}
