import { cva } from 'class-variance-authority';
import { Pressable, type PressableProps } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text, type TextColor } from './Text';

const getButtonClasses = cva(
  'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-control border px-4 py-2 active:opacity-60',
  {
    variants: {
      variant: {
        primary: 'border-accent bg-accent',
        secondary: 'border-outline bg-surface',
        selected: 'border-accent bg-positive-soft',
        danger: 'border-danger bg-danger-soft',
        plain: 'border-transparent',
      },
    },
  },
);

const LABEL_COLORS = {
  primary: 'on-accent',
  secondary: 'primary',
  selected: 'positive',
  danger: 'danger',
  plain: 'positive',
} satisfies Record<string, TextColor>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof LABEL_COLORS;
}

export function Button({ label, icon, variant = 'secondary', className, ...props }: ButtonProps) {
  return (
    <Pressable role="button" className={getButtonClasses({ variant, className })} {...props}>
      {icon && <Icon icon={icon} color={LABEL_COLORS[variant]} size={18} />}
      <Text weight="semibold" color={LABEL_COLORS[variant]} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  disabled?: boolean;
  onPress(): void;
}

const getIconButtonClasses = cva(
  'h-12 w-12 items-center justify-center rounded-full border border-hairline bg-raised active:opacity-60',
  {
    variants: { disabled: { true: 'opacity-40' } },
  },
);

export function IconButton({ label, icon, disabled, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={getIconButtonClasses({ disabled })}
    >
      <Icon icon={icon} />
    </Pressable>
  );
}
