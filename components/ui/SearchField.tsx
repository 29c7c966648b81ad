import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILIES, FONT_SIZES } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { ClearButton } from './ClearButton';
import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-surface pl-3 ${isFocused ? 'border-text' : 'border-input-border'}`}
    >
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        maxFontSizeMultiplier={1.6}
        className="min-h-[46px] min-w-0 flex-1 px-2"
        style={{
          fontFamily: FONT_FAMILIES.regular,
          fontSize: FONT_SIZES.sm.fontSize,
          color: colors.text,
          includeFontPadding: false,
          // The container's border shows the focus.
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {value !== '' && <ClearButton fieldLabel={label} onPress={() => onChange('')} />}
    </View>
  );
}
