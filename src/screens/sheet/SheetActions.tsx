import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sheet } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { collectField } from '../../../domain/localize';
import { useColors } from '../../components/appearance';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { CircleStop, Printer, QrCode, Share2, Star, Volume2 } from '../../components/icons';
import { ScanPrompt } from '../../components/ScanPrompt';
import type { FavouriteToggle } from '../../store/favourites';
import { useSheetSharing } from '../../store/sharing';
import { buildSheetMessage } from '../../utils/shareMessages';

interface SheetActionsProps {
  sheet: Sheet;
  language: Language;
  favourite: FavouriteToggle;
  isSpeaking: boolean;
  onToggleSpeech: () => void;
}

export function SheetActions({
  sheet,
  language,
  favourite,
  isSpeaking,
  onToggleSpeech,
}: SheetActionsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { link, shareMessage, openPrintPage } = useSheetSharing([sheet.id], language);
  const [showsQrCode, setShowsQrCode] = useState(false);
  const titles = collectField(sheet.translations, 'title');

  return (
    <>
      <IconButton
        icon={isSpeaking ? CircleStop : Volume2}
        label={t(isSpeaking ? 'sheet.stopListening' : 'sheet.listen')}
        onPress={onToggleSpeech}
      />
      <IconButton
        icon={Star}
        fill={favourite.isFavourite ? colors.accent : undefined}
        label={t(favourite.isFavourite ? 'favourites.remove' : 'favourites.add')}
        onPress={favourite.toggleFavourite}
      />
      <IconButton icon={QrCode} label={t('sheet.qrCode')} onPress={() => setShowsQrCode(true)} />
      <IconButton
        icon={Share2}
        label={t('sheet.share')}
        onPress={() => shareMessage(buildSheetMessage(titles, language, link))}
      />
      {showsQrCode && (
        <Dialog title={t('sheet.qrCode')} onClose={() => setShowsQrCode(false)}>
          <ScanPrompt link={link} lang={language} />
          <Button
            variant="outlined"
            icon={Printer}
            label={t('handout.print')}
            onPress={openPrintPage}
          />
        </Dialog>
      )}
    </>
  );
}
