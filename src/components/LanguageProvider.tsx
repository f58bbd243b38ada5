import { memo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Language } from '../../domain/languages';
import { getI18n } from '../utils/i18n';
import { InterfaceLanguageContext } from './appearance';
import { DirectionBox } from './DirectionBox';

export interface LanguageProviderProps {
  language: Language;
  /** The style of the view that sets the direction. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its children the interface strings and the direction of `language`. */
export const LanguageProvider = memo(function LanguageProvider({
  language,
  style,
  children,
}: LanguageProviderProps): ReactNode {
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <InterfaceLanguageContext value={language}>
        <DirectionBox lang={language} style={style}>
          {children}
        </DirectionBox>
      </InterfaceLanguageContext>
    </I18nextProvider>
  );
});
