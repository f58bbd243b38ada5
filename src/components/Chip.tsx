import type { ReactNode } from 'react';
import type { Language } from '../../domain/languages';
import { createStyles } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Check, type LucideIcon } from './icons';
import { layout } from './layout';
import { SPACE, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  lang?: Language;
  trailingIcon?: LucideIcon;
  /** When set, the chip is one of a group of choices. */
  isSelected?: boolean;
}

export function Chip({
  icon,
  label,
  lang,
  trailingIcon,
  isSelected,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      style={[layout.row, styles.chip, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? Check : icon} size={18} />
      <AppText lang={lang} style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
