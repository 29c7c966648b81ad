import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange'> {
  onChange(text: string): void;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 254,
} as const;

export function TextField({
  label,
  hint,
  errorMessage,
  onChange,
  onFocus,
  onBlur,
  selectTextOnFocus,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const restingBorderClass = isFocused ? 'border-text' : 'border-input-border';
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        onChangeText={(text) => {
          setIsEditing(true);
          onChange(text);
        }}
        // Android also selects all at the focused input's next layout, and the next key would erase it.
        selectTextOnFocus={selectTextOnFocus && !isEditing}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setIsEditing(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        maxFontSizeMultiplier={1.6}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-control border bg-surface px-4 py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-[52px]'} ${errorMessage ? 'border-danger' : restingBorderClass}`}
        style={[
          {
            fontFamily: FONT_FAMILIES.regular,
            fontSize: FONT_SIZES.base.fontSize,
            color: colors.text,
            includeFontPadding: false,
          },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
