import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FONT_FAMILIES, FONT_SIZES, RADII } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

export const SIGN_IN_CODE_LENGTH = 6;

interface CodeBoxesProps {
  hasError: boolean;
  onChange(code: string): void;
  onFilled(code: string): void;
  ref: RefObject<OtpInputRef | null>;
}

export function CodeBoxes({ hasError, onChange, onFilled, ref }: CodeBoxesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <OtpInput
      ref={ref}
      type="numeric"
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={colors.text}
      onTextChange={onChange}
      onFilled={onFilled}
      textInputProps={{
        'aria-label': t('signIn.code.label'),
        // The library's opacity of 0 hides the input from TalkBack.
        style: Platform.select({ android: { opacity: 0.02, color: 'transparent' } }),
        // The library would refuse a paste that holds a space, and cut one with words around the code.
        maxLength: undefined,
        onChangeText: (text) => ref.current?.setValue(text.replace(/\D/g, '')),
      }}
      textProps={{ maxFontSizeMultiplier: 1.2 }}
      theme={{
        containerStyle: { gap: 8 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 60,
          borderRadius: RADII.control,
          borderColor: hasError ? colors.danger : colors.inputBorder,
          backgroundColor: colors.surface,
        },
        pinCodeTextStyle: { ...FONT_SIZES.xl, fontFamily: FONT_FAMILIES.semibold, color: colors.text },
      }}
    />
  );
}
