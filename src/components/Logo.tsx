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
        <Svg width={32} height={32} viewBox="0 0 30 30">
          <Rect width={30} height={30} rx={9} fill={COLORS.primary} />
          <Rect x={9.75} y={4.75} width={2.5} height={20.5} rx={1.25} fill={COLORS.onPrimary} />
          <Path d="M13 7h7l4 4-4 4h-7z" fill={COLORS.accent} />
        </Svg>
      </View>
      <AppText lang="fr" variant="heading" color="primary" isBold>
        Jalon
      </AppText>
    </View>
  );
});
