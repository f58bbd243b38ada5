import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsRightToLeft } from './appearance';
import {
  ArrowLeft,
  ChevronRight,
  type LucideIcon,
  Send,
  Signal,
  SignalHigh,
  SignalLow,
  SignalMedium,
} from './icons';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  /** Defaults to the ink colour. */
  color?: string;
  fill?: string;
}

const DIRECTIONAL_ICONS = [ArrowLeft, ChevronRight, Send];
/** Drawn over a faint full scale, without which one or two bars look like punctuation. */
const PARTIAL_SCALE_ICONS = [SignalLow, SignalMedium, SignalHigh];

const Glyph = memo(function Glyph({ icon: Drawing, ...props }: Required<IconProps>): ReactNode {
  return <Drawing {...props} />;
});

/** A decorative icon. Those that point along the line are mirrored in right-to-left layouts. */
export function Icon({ icon, size = 24, color, fill = 'none' }: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(icon);
  const glyphProps = { size, color: color ?? colors.ink, fill };
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      {PARTIAL_SCALE_ICONS.includes(icon) && (
        <View style={styles.fullScale}>
          <Glyph icon={Signal} {...glyphProps} />
        </View>
      )}
      <Glyph icon={icon} {...glyphProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  fullScale: { position: 'absolute', opacity: 0.25 },
});
