import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { type Language, NATIVE_LANGUAGE_NAMES } from '../../../domain/languages';
import { createStyles, useIsLargeText, useIsNarrow } from '../../components/appearance';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { ChevronDown, Languages } from '../../components/icons';
import { LanguageOptions } from '../../components/LanguageOptions';
import { layout } from '../../components/layout';
import { Toggle } from '../../components/Toggle';
import { SPACE } from '../../components/tokens';

/** Fits the switch and its label's longest word. With less room, they move to their own line. */
const MIN_TOGGLE_WIDTH = 164;

interface SheetToolbarProps {
  ref: Ref<View>;
  language: Language;
  showsFrench: boolean;
  onChangeLanguage: (language: Language) => void;
  onChangeShowsFrench: (showsFrench: boolean) => void;
}

export function SheetToolbar({
  ref,
  language,
  showsFrench,
  onChangeLanguage,
  onChangeShowsFrench,
}: SheetToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const toggleWidth = MIN_TOGGLE_WIDTH * useWindowDimensions().fontScale;
  const [isChoosing, setIsChoosing] = useState(false);

  function selectLanguage(selectedLanguage: Language): void {
    setIsChoosing(false);
    if (selectedLanguage !== language) onChangeLanguage(selectedLanguage);
  }

  return (
    <View ref={ref} style={[layout.spread, styles.toolbar]}>
      <Chip
        icon={Languages}
        trailingIcon={isNarrow ? undefined : ChevronDown}
        label={NATIVE_LANGUAGE_NAMES[language]}
        lang={language}
        aria-label={`${t('sheet.language')}, ${NATIVE_LANGUAGE_NAMES[language]}`}
        onPress={() => setIsChoosing(true)}
      />
      {language !== 'fr' && (
        <View style={isLargeText ? styles.fullWidth : [styles.toggle, { flexBasis: toggleWidth }]}>
          <Toggle
            label={t('sheet.alsoInFrench')}
            isLabelEndAligned={!isLargeText}
            isOn={showsFrench}
            onChange={onChangeShowsFrench}
          />
        </View>
      )}
      {isChoosing && (
        <Dialog title={t('sheet.language')} onClose={() => setIsChoosing(false)}>
          <LanguageOptions value={language} onSelect={selectLanguage} />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  toolbar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  toggle: { flexGrow: 1, alignItems: 'flex-end' },
  fullWidth: { width: '100%' },
}));
