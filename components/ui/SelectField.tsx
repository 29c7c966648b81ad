import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  /** A control of its own at the end, in place of the icon. */
  trailing?: ReactNode;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  trailing,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <View
        className={`flex-row items-center rounded-control border bg-surface ${fieldProps.errorMessage ? 'border-danger' : 'border-input-border'}`}
      >
        <Pressable
          role="button"
          aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          onPress={() => onPress()}
          className="min-h-[50px] flex-1 flex-row items-center gap-2 px-4 active:opacity-60"
        >
          <AppText color={valueText ? 'text' : 'textMuted'} numberOfLines={1} className="flex-1">
            {valueText ?? placeholder}
          </AppText>
          {!trailing && <Icon name={icon} color="textMuted" />}
        </Pressable>
        {trailing}
      </View>
    </Field>
  );
}
