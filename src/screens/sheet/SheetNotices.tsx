import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { listTranslationNotices } from '../../../domain/localize';
import { useInterfaceLanguage } from '../../components/appearance';
import { Info, Languages } from '../../components/icons';
import { Notice } from '../../components/Notice';

interface SheetNoticesProps {
  sheet: Sheet;
  language: Language;
  showsFrench: boolean;
}

/** Each notice is given in the sheet's language and in the interface's, for both readers. */
export function SheetNotices({ sheet, language, showsFrench }: SheetNoticesProps): ReactNode {
  const { t } = useTranslation();
  const interfaceLanguage = useInterfaceLanguage();
  return listTranslationNotices(sheet.translations, language, showsFrench).map(notice => (
    <Notice
      key={notice}
      icon={notice === 'untranslated' ? Languages : Info}
      isQuiet={notice !== 'untranslated'}
      lang={language}
      text={t(`notice.${notice}`, { lng: language })}
      interfaceText={language === interfaceLanguage ? undefined : t(`notice.${notice}`)}
    />
  ));
}
