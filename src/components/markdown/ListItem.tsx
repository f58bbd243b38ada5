import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useThemeColors } from '../appearance';
import { AppText } from '../AppText';
import { layout } from '../layout';
import { getMaxFontScale, RADIUS, SPACE, TEXT_VARIANTS } from '../tokens';

interface ListItemProps {
  /** A bullet is drawn when this is undefined. */
  stepNumber?: number;
  themeId?: string;
  children: ReactNode;
}

/** The number stands in a disc with no full stop, which would land on the wrong side in Arabic. */
export function ListItem({ stepNumber, themeId, children }: ListItemProps): ReactNode {
  const { tint, ink } = useThemeColors(themeId);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale('body'));
  const lineHeight = TEXT_VARIANTS.body.lineHeight * fontScale;
  return (
    <View style={styles.item}>
      {stepNumber === undefined ? (
        <View style={[styles.marker, { height: lineHeight }]}>
          <View style={[styles.bullet, { backgroundColor: ink }]} />
        </View>
      ) : (
        <View
          style={[
            styles.marker,
            { height: lineHeight, minWidth: lineHeight, backgroundColor: tint },
          ]}
        >
          <AppText lang="fr" isBold style={{ color: ink }}>
            {stepNumber}
          </AppText>
        </View>
      )}
      <View style={[layout.fill, layout.stack]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  bullet: { width: 6, height: 6, marginHorizontal: SPACE.xs, borderRadius: RADIUS.pill },
});
