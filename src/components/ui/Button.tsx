import { cva } from 'class-variance-authority';

import { Icon, type IconComponent } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text, type TextColor } from './Text';

const getButtonClasses = cva(
  'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-60',
  {
    variants: {
      variant: {
        primary: 'bg-accent',
        secondary: 'bg-raised',
        selected: 'bg-positive-soft',
        danger: 'bg-danger-soft',
        plain: '',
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
  isRepeatable?: boolean;
  onPress(): void;
}

const getIconButtonClasses = cva(
  'h-12 w-12 items-center justify-center rounded-full bg-raised active:opacity-60',
  {
    variants: { disabled: { true: 'opacity-40' } },
  },
);

export function IconButton({ label, icon, disabled, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      className={getIconButtonClasses({ disabled })}
    >
      <Icon icon={icon} />
    </Pressable>
  );
}
