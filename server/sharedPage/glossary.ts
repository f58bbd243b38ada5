import type { Term } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { html, type Html } from './html';
import { renderIcon } from './icons';
import { renderStringPair, renderTextPair } from './text';
import { getTermAnchor } from './tokens';

const FRENCH_COLLATOR = new Intl.Collator('fr');

function renderTerm({ id, term, explanations }: Term, lang: Language): Html {
  return html`<div id="${getTermAnchor(id)}" class="card">
    <dt><span lang="fr" dir="ltr">${term}</span></dt>
    <dd class="pair">${renderTextPair(explanations, lang)}</dd>
  </div>`;
}

export function renderGlossary(terms: Term[], lang: Language): Html | undefined {
  if (terms.length === 0) return undefined;
  const sortedTerms = terms.toSorted((a, b) => FRENCH_COLLATOR.compare(a.term, b.term));
  return html`<section class="glossary">
    <h2 class="heading">
      ${renderIcon('book-open')} ${renderStringPair('sharedPage.frenchWords', lang)}
    </h2>
    <dl>${sortedTerms.map(term => renderTerm(term, lang))}</dl>
  </section>`;
}
