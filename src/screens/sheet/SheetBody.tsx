import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Term } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { Dialog } from '../../components/Dialog';
import { Info, ListChecks, Phone, Users, Volume2 } from '../../components/icons';
import { BodyRow } from '../../components/markdown/BodyRow';
import { MarkdownActionsContext } from '../../components/markdown/MarkdownContext';
import { TermCard } from '../../components/TermCard';
import { useOpenUrl } from '../../store/sharing';
import type { LocalizedBody } from './usePairedBody';
import type { ReadingPosition } from './useReadingPosition';

/** What it is, who can apply, how to do it, contact. */
const SECTION_ICONS = [Info, Users, ListChecks, Phone];

interface SheetBodyProps {
  body: LocalizedBody;
  themeId: string;
  terms: Term[] | undefined;
  /** The language in which terms are explained. */
  language: Language;
  spokenSectionIndex: number | undefined;
  rowViews: ReadingPosition['rowViews'];
}

export const SheetBody = memo(function SheetBody({
  body,
  themeId,
  terms,
  language,
  spokenSectionIndex,
  rowViews,
}: SheetBodyProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [openTermId, setOpenTermId] = useState<string>();
  const actions = useMemo(() => ({ onOpenUrl: openUrl, onOpenTerm: setOpenTermId }), [openUrl]);
  const openTerm = terms?.find(term => term.id === openTermId);
  const headingRows = body.rows.filter(row => row.block?.kind === 'heading');

  return (
    <MarkdownActionsContext value={actions}>
      <View testID="sheet-body">
        {body.rows.map((row, index) => (
          <View
            key={index}
            ref={view => {
              rowViews.current[index] = view;
            }}
          >
            <BodyRow
              row={row}
              lang={body.lang}
              themeId={themeId}
              isPairedByBlock={body.granularity === 'block'}
              headingIcon={
                row.sectionIndex === spokenSectionIndex
                  ? Volume2
                  : SECTION_ICONS[headingRows.indexOf(row)]
              }
            />
          </View>
        ))}
      </View>
      {openTerm && (
        <Dialog title={t('sheet.frenchWord')} onClose={() => setOpenTermId(undefined)}>
          <TermCard term={openTerm} lang={language} />
        </Dialog>
      )}
    </MarkdownActionsContext>
  );
});
