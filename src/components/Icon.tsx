import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDirection } from '../../domain/languages';
import { useColors, useInterfaceLanguage } from './appearance';
import { ArrowLeft, ChevronRight, type LucideIcon, Send } from './icons';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** Defaults to the ink colour. */
  color?: string;
  fill?: string;
}

const DIRECTIONAL_ICONS = [ArrowLeft, ChevronRight, Send];

const Glyph = memo(function Glyph({ icon: Drawing, ...props }: Required<IconProps>): ReactNode {
  return <Drawing {...props} />;
});

/** A decorative icon. Those that point along the line are mirrored in right-to-left layouts. */
export function Icon({ icon, size = 24, color, fill = 'none' }: IconProps): ReactNode {
  const colors = useColors();
  const direction = getDirection(useInterfaceLanguage());
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(icon);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph icon={icon} size={size} color={color ?? colors.ink} fill={fill} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
