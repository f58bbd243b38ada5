import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Language } from '../../domain/languages';
import { localize } from '../../domain/localize';
import type { StringKey } from '../utils/i18n';
import { useThemeColors } from './appearance';
import { AppText } from './AppText';
import type { BilingualTextProps } from './BilingualText';
import { SPACE } from './tokens';

export function BilingualTitle({ texts, lang, showsFrench }: BilingualTextProps): ReactNode {
  const title = localize(texts, lang);
  return (
    <View style={styles.title}>
      <AppText lang={title.lang} variant="title" isBold headingLevel={1}>
        {title.text}
      </AppText>
      {showsFrench && title.lang !== 'fr' && (
        <AppText lang="fr" variant="body" color="french" isBold>
          {texts.fr}
        </AppText>
      )}
    </View>
  );
}

/** An interface string addressed to the person being helped: in `lang`, with the French. */
export function TranslatedTitle({
  stringKey,
  lang,
}: {
  stringKey: StringKey;
  lang: Language;
}): ReactNode {
  const { t } = useTranslation();
  const texts = { [lang]: t(stringKey, { lng: lang }), fr: t(stringKey, { lng: 'fr' }) };
  return <BilingualTitle texts={texts} lang={lang} showsFrench />;
}

/** A screen's title. It continues the tint of the top bar, but scrolls with the content. */
export function TitleBlock({
  themeId,
  ...title
}: BilingualTextProps & { themeId: string }): ReactNode {
  const { tint } = useThemeColors(themeId);
  return (
    <View style={[styles.block, { backgroundColor: tint }]}>
      <BilingualTitle {...title} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACE.xs },
  block: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
