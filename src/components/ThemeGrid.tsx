import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { localize } from '../../domain/localize';
import { useThemeColors } from './appearance';
import { AppText } from './AppText';
import { DirectionBox } from './DirectionBox';
import { Grid } from './Grid';
import { Icon } from './Icon';
import { layout } from './layout';
import { getThemeIcon } from './themeIcons';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

interface TileOptions {
  lang: Language;
  showsFrench: boolean;
  onSelect: (themeId: string) => void;
}

function ThemeTile({
  theme,
  lang,
  showsFrench,
  onSelect,
}: TileOptions & { theme: Theme }): ReactNode {
  const { tint, ink } = useThemeColors(theme.id);
  const name = localize(theme.names, lang);
  return (
    <Touchable
      accessibilityLanguage={name.lang}
      onPress={() => onSelect(theme.id)}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <DirectionBox lang={name.lang} style={[styles.iconRow, !showsFrench && layout.grow]}>
        <Icon icon={getThemeIcon(theme.icon)} size={30} color={ink} />
      </DirectionBox>
      <AppText lang={name.lang} isBold>
        {name.text}
      </AppText>
      {showsFrench && name.lang !== 'fr' && (
        <AppText lang="fr" variant="caption" color="french">
          {theme.names.fr}
        </AppText>
      )}
    </Touchable>
  );
}

export function ThemeGrid({ themes, ...options }: TileOptions & { themes: Theme[] }): ReactNode {
  return (
    <Grid>
      {themes.map(theme => (
        <ThemeTile key={theme.id} theme={theme} {...options} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 108, padding: SPACE.md, borderRadius: RADIUS.card },
  iconRow: { flexDirection: 'row', paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
