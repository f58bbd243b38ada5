import type { ReactNode } from 'react';
import { createStyles, useColors, useIsLargeText } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { layout } from './layout';
import { type ColorName, RADIUS, SPACE } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'plain' | 'danger';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  danger: 'danger',
};

export function Button({
  label,
  icon,
  variant = 'filled',
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // Large text needs the whole width, so the icon stays only where it shows a state.
  const showsIcon = !useIsLargeText() || props.role === 'checkbox';
  const color = LABEL_COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      {icon && showsIcon && <Icon icon={icon} size={22} color={colors[color]} />}
      <AppText isBold isCentred color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
  outlined: { backgroundColor: colors.card, borderColor: colors.primary },
  plain: { borderColor: 'transparent' },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
}));
