import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '../../domain/palette';
import { AppText } from './AppText';
import { layout } from './layout';

export const Logo = memo(function Logo(): ReactNode {
  return (
    <View style={layout.row}>
      <View aria-hidden>
        <Svg width={32} height={32} viewBox="0 0 32 32">
          <Rect width={32} height={32} rx={9} fill={COLORS.primary} />
          <Rect x={10} y={6} width={3} height={20} rx={1.5} fill={COLORS.onPrimary} />
          <Path d="M13 8h8l4 4-4 4h-8z" fill={COLORS.accent} />
        </Svg>
      </View>
      <AppText lang="fr" variant="heading" color="primary" isBold>
        Jalon
      </AppText>
    </View>
  );
});
