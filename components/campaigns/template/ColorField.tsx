import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { VOUCHER_COLORS } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { getContrastRatio, getTextColorOn } from '@/utils/contrast';
import { parseHexColor } from '@/utils/hexColor';
import type { TemplateValues } from './templateValues';

const COLOR_NAMES = Object.keys(VOUCHER_COLORS) as (keyof typeof VOUCHER_COLORS)[];
const SWATCH_ROWS = [COLOR_NAMES.slice(0, 6), COLOR_NAMES.slice(6)];
/** A swatch with less contrast against the screen gets an outline. */
const MIN_SWATCH_CONTRAST = 1.3;

export function ColorField(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController<TemplateValues, 'colorText'>({
    name: 'colorText',
    rules: { validate: (text) => parseHexColor(text) !== null || t('campaigns.form.invalidColor') },
  });
  const [isHexInputOpen, setIsHexInputOpen] = useState(false);
  const selectedColor = parseHexColor(field.value);
  const isPreset = Object.values(VOUCHER_COLORS).some((color) => color === selectedColor);

  function renderSwatch(name: (typeof COLOR_NAMES)[number]): ReactElement {
    const color = VOUCHER_COLORS[name];
    const isSelected = color === selectedColor;
    const hasLowContrast = getContrastRatio(color, colors.background) < MIN_SWATCH_CONTRAST;
    return (
      <Pressable
        key={name}
        role="radio"
        aria-label={t(`campaigns.colors.${name}`)}
        aria-checked={isSelected}
        onPress={() => field.onChange(color)}
        className="size-11 items-center justify-center rounded-full border active:opacity-70"
        style={{ backgroundColor: color, borderColor: hasLowContrast ? colors.inputBorder : color }}
      >
        {isSelected && <Icon name="checkmark" size={22} customColor={getTextColorOn(color)} />}
      </Pressable>
    );
  }

  return (
    <View className="gap-2">
      <Field label={t('campaigns.form.color')}>
        <View role="radiogroup" aria-label={t('campaigns.form.color')} className="gap-2.5">
          {SWATCH_ROWS.map((names) => (
            <View key={names[0]} className="flex-row justify-between">
              {names.map(renderSwatch)}
            </View>
          ))}
        </View>
      </Field>
      {isHexInputOpen || !isPreset ? (
        <TextField
          {...field}
          label={t('campaigns.form.hexColor')}
          errorMessage={fieldState.error?.message}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          onFocus={() => setIsHexInputOpen(true)}
        />
      ) : (
        <Button
          isCompact
          variant="text"
          icon="color-palette-outline"
          label={t('campaigns.form.customColor')}
          className="-mb-2 -ml-3 self-start"
          onPress={() => setIsHexInputOpen(true)}
        />
      )}
    </View>
  );
}
