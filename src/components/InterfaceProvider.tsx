import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { I18nManager, useColorScheme } from 'react-native';
import { getDirection, type Language } from '../../domain/languages';
import { createI18n } from '../utils/i18n';
import { DarkModeContext, InterfaceLanguageContext } from './appearance';
import { DirectionBox } from './DirectionBox';
import { layout } from './layout';

interface ProviderProps {
  language: Language;
  children: ReactNode;
}

/** Gives its children the interface strings and the direction of `language`. */
export function LanguageProvider({ language, children }: ProviderProps): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <InterfaceLanguageContext value={language}>
        <DirectionBox lang={language} style={layout.fill}>
          {children}
        </DirectionBox>
      </InterfaceLanguageContext>
    </I18nextProvider>
  );
}

/** Sets the language, direction and colour scheme of the whole app. */
export function InterfaceProvider({ language, children }: ProviderProps): ReactNode {
  const isDarkMode = useColorScheme() === 'dark';

  // I18nManager mirrors the system's own parts, and only after a restart. DirectionBox mirrors
  // the app's layout at once.
  useEffect(() => {
    const isRightToLeft = getDirection(language) === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  }, [language]);

  return (
    <DarkModeContext value={isDarkMode}>
      <LanguageProvider language={language}>{children}</LanguageProvider>
    </DarkModeContext>
  );
}
