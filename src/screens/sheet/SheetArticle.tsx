import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { Sheet } from '../../../domain/content';
import type { Language } from '../../../domain/languages';
import { collectField } from '../../../domain/localize';
import { BilingualText } from '../../components/BilingualText';
import { ContactCard } from '../../components/ContactCard';
import { layout } from '../../components/layout';
import { PinnedToolbarScrollView } from '../../components/PinnedToolbarScrollView';
import { TitleBlock } from '../../components/TitleBlock';
import { useAudience } from '../../store/audience';
import { useTerms } from '../../store/catalogue';
import type { Content } from '../../store/content/useResources';
import { useOpenUrl } from '../../store/sharing';
import { ContentStatus, RefreshButton, renderRefreshControl } from '../shared/loadStatus';
import { SheetBody } from './SheetBody';
import { SheetNotices } from './SheetNotices';
import { SheetSource } from './SheetSource';
import { SheetToolbar } from './SheetToolbar';
import { usePairedBody } from './usePairedBody';
import { useReadingPosition } from './useReadingPosition';

export interface SheetArticleHandle {
  /** The section being read, or undefined while the start of the body is still in view. */
  findSectionIndex: () => number | undefined;
}

interface SheetArticleProps {
  ref: Ref<SheetArticleHandle>;
  sheet: Sheet;
  content: Content<unknown>;
  language: Language;
  spokenSectionIndex: number | undefined;
  onChangeLanguage: (language: Language) => void;
}

/** The scrolling part of a sheet, with the controls for its language and for the French. */
export function SheetArticle({
  ref,
  sheet,
  content,
  language,
  spokenSectionIndex,
  onChangeLanguage,
}: SheetArticleProps): ReactNode {
  const terms = useTerms();
  const openUrl = useOpenUrl();
  const [showsFrench, setShowsFrench] = useState(useAudience().isMeeting);
  const body = usePairedBody(sheet, language, showsFrench, terms);
  const position = useReadingPosition(body.rows);
  useImperativeHandle(ref, () => ({ findSectionIndex: () => position.findAnchor()?.sectionIndex }));

  const { translations, themeId } = sheet;
  const textOptions = { lang: language, showsFrench };
  const header = (
    <View ref={position.contentStartRef}>
      <TitleBlock themeId={themeId} texts={collectField(translations, 'title')} {...textOptions} />
    </View>
  );
  const toolbar = (
    <SheetToolbar
      ref={position.toolbarRef}
      language={language}
      showsFrench={showsFrench}
      onChangeLanguage={nextLanguage => {
        position.savePosition();
        onChangeLanguage(nextLanguage);
      }}
      onChangeShowsFrench={isOn => {
        position.savePosition();
        setShowsFrench(isOn);
      }}
    />
  );

  return (
    <View ref={position.viewportRef} style={layout.fill}>
      <PinnedToolbarScrollView
        ref={position.scrollRef}
        header={header}
        toolbar={toolbar}
        onContentSizeChange={position.onContentSizeChange}
        refreshControl={renderRefreshControl(content)}
      >
        <View style={[layout.content, layout.stack]}>
          <ContentStatus content={content} />
          <SheetNotices sheet={sheet} language={language} showsFrench={showsFrench} />
          <BilingualText texts={collectField(translations, 'summary')} {...textOptions} />
          <SheetBody
            body={body}
            themeId={themeId}
            terms={terms}
            language={language}
            spokenSectionIndex={spokenSectionIndex}
            anchorRowIndex={position.anchorRowIndex}
            rowViews={position.rowViews}
          />
          <ContactCard sheet={sheet} onOpenUrl={openUrl} />
          <SheetSource sheet={sheet} />
          <RefreshButton status={content} hasLabel />
        </View>
      </PinnedToolbarScrollView>
    </View>
  );
}
