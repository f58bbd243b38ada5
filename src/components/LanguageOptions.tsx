import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Language, LANGUAGES, NATIVE_LANGUAGE_NAMES } from '../../domain/languages';
import { useInterfaceLanguage } from './appearance';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Grid } from './Grid';
import { SPACE } from './tokens';
import { Touchable } from './Touchable';

interface LanguageOptionsProps {
  value: Language | undefined;
  onSelect: (language: Language) => void;
  isCompact?: boolean;
}

/** The eight languages, each in its own script and named in the interface language. */
export function LanguageOptions({ value, onSelect, isCompact }: LanguageOptionsProps): ReactNode {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const interfaceLanguage = useInterfaceLanguage();
  return (
    <View role="radiogroup" aria-label={t('field.language')}>
      <Grid>
        {LANGUAGES.map(language => (
          <Touchable
            key={language}
            role="radio"
            accessibilityLanguage={language}
            aria-checked={language === value}
            onPress={() => onSelect(language)}
            style={[
              cardStyles.card,
              styles.option,
              isCompact && styles.compactOption,
              language === value && cardStyles.selected,
            ]}
          >
            <AppText lang={language} variant="body" isBold isCentred>
              {NATIVE_LANGUAGE_NAMES[language]}
            </AppText>
            {language !== interfaceLanguage && (
              <AppText variant="caption" color="mutedInk" isCentred>
                {t(`language.${language}`)}
              </AppText>
            )}
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACE.sm,
  },
  compactOption: { paddingVertical: 2 },
});
