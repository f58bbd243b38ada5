import type { ReactNode } from 'react';
import type { Term } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { useColors } from './appearance';
import { AppText } from './AppText';
import { BilingualText } from './BilingualText';
import { Card } from './Card';
import { DirectionBox } from './DirectionBox';
import { Icon } from './Icon';
import { BookA } from './icons';
import { layout } from './layout';

interface TermCardProps {
  term: Term;
  lang: Language;
}

/** A French term, explained in `lang` and in French. */
export function TermCard({ term, lang }: TermCardProps): ReactNode {
  const colors = useColors();
  return (
    <Card testID={`term-card-${term.id}`} style={{ borderColor: colors.frenchRule }}>
      <DirectionBox lang="fr" style={layout.row}>
        <Icon icon={BookA} color={colors.french} />
        <AppText lang="fr" variant="heading" color="french" isBold style={layout.fill}>
          {term.term}
        </AppText>
      </DirectionBox>
      <BilingualText texts={term.explanations} lang={lang} showsFrench />
    </Card>
  );
}
