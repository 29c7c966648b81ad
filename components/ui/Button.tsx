import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorToken } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { containerClass: 'border-primary bg-primary', foreground: 'onPrimary' },
  secondary: { containerClass: 'border-text', foreground: 'text' },
  danger: { containerClass: 'border-danger bg-danger-tint', foreground: 'danger' },
  text: { containerClass: 'border-transparent', foreground: 'primaryText' },
  /** On `surfaceInverse` and over the camera. */
  inverse: { containerClass: 'border-inverse-divider', foreground: 'onInverse' },
  disabled: { containerClass: 'border-divider bg-divider', foreground: 'textMuted' },
} satisfies Record<string, { containerClass: string; foreground: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Say why next to the button, with `FooterNote` or a banner. */
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { containerClass, foreground } = VARIANTS[isDisabled ? 'disabled' : variant];
  const shapeClass = isCompact ? 'min-h-12 px-3' : 'min-h-14 px-4';
  const surfaceClass = variant === 'text' ? VARIANTS.text.containerClass : containerClass;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control border py-2 active:opacity-70 ${shapeClass} ${surfaceClass} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText
        size={isCompact ? 'sm' : 'base'}
        weight="semibold"
        color={foreground}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
