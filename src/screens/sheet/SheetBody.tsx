import { memo, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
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
/** About one screen of rows. */
const URGENT_ROW_COUNT = 8;

interface RowOptions {
  themeId: string;
  spokenSectionIndex: number | undefined;
  rowViews: ReadingPosition['rowViews'];
}

interface SheetRowProps extends RowOptions {
  body: LocalizedBody;
  index: number;
}

interface SheetBodyProps extends RowOptions {
  body: LocalizedBody;
  terms: Term[] | undefined;
  /** The language in which terms are explained. */
  language: Language;
  anchorRowIndex: number;
}

const SheetRow = memo(function SheetRow({
  body,
  index,
  themeId,
  spokenSectionIndex,
  rowViews,
}: SheetRowProps): ReactNode {
  const row = body.rows[index];
  const headingIndex = body.rows.filter(({ block }) => block?.kind === 'heading').indexOf(row);
  return (
    <BodyRow
      ref={view => {
        rowViews.current[index] = view;
      }}
      row={row}
      lang={body.lang}
      themeId={themeId}
      isPairedByBlock={body.granularity === 'block'}
      headingIcon={row.sectionIndex === spokenSectionIndex ? Volume2 : SECTION_ICONS[headingIndex]}
    />
  );
});

export const SheetBody = memo(function SheetBody({
  body,
  terms,
  language,
  anchorRowIndex,
  ...rowOptions
}: SheetBodyProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [openTermId, setOpenTermId] = useState<string>();
  const actions = useMemo(() => ({ onOpenUrl: openUrl, onOpenTerm: setOpenTermId }), [openUrl]);
  const openTerm = terms?.find(term => term.id === openTermId);

  // When the body changes, the rows below the screen are rendered after the visible ones are painted.
  const deferredBody = useDeferredValue(body);
  const isDeferred = (index: number): boolean =>
    index >= anchorRowIndex + URGENT_ROW_COUNT && index < deferredBody.rows.length;

  return (
    <MarkdownActionsContext value={actions}>
      <View testID="sheet-body">
        {body.rows.map((_, index) => (
          <SheetRow
            key={index}
            body={isDeferred(index) ? deferredBody : body}
            index={index}
            {...rowOptions}
          />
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
