import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { RADIUS } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: string;
  fill?: string;
}

export function IconButton({
  icon,
  label,
  color,
  fill,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon icon={icon} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
