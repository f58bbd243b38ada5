import type { ReactNode } from 'react';
import type { Language } from '../../domain/languages';
import { useIsLargeText } from './appearance';
import { QrCode } from './QrCode';
import { TranslatedTitle } from './TitleBlock';

/** A QR code with its instruction, which goes below when it would push the code off the screen. */
export function ScanPrompt({ link, lang }: { link: string; lang: Language }): ReactNode {
  const isLargeText = useIsLargeText();
  const instruction = <TranslatedTitle stringKey="handout.scan" lang={lang} />;
  return (
    <>
      {!isLargeText && instruction}
      <QrCode link={link} />
      {isLargeText && instruction}
    </>
  );
}
