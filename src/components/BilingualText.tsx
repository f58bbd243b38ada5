import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Names } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { localize } from '../../domain/localize';
import { AppText } from './AppText';
import { FrenchAside } from './FrenchAside';

export interface BilingualTextProps {
  texts: Names;
  lang: Language;
  showsFrench: boolean;
}

export function BilingualText({ texts, lang, showsFrench }: BilingualTextProps): ReactNode {
  const localized = localize(texts, lang);
  return (
    <View>
      <AppText lang={localized.lang} variant="body">
        {localized.text}
      </AppText>
      {showsFrench && localized.lang !== 'fr' && (
        <FrenchAside>
          <AppText lang="fr" color="french">
            {texts.fr}
          </AppText>
        </FrenchAside>
      )}
    </View>
  );
}
