import { createTermMatcher } from '../../domain/glossary';
import { extractPlainText, markdown, parseMarkdown } from '../../domain/markdown';
import { buildTerm } from '../fixtures/builders';

const matchTerms = createTermMatcher([buildTerm()]);

function renderMarkdown(text, lang = 'fr') {
  const tokens = parseMarkdown({ text, lang }, matchTerms);
  return markdown.renderer.render(tokens, markdown.options, {}).trim();
}

describe('parseMarkdown', () => {
  it('keeps raw HTML as text', () => {
    expect(renderMarkdown('<b>gras</b>')).toBe('<p>&lt;b&gt;gras&lt;/b&gt;</p>');
  });

  it.each(['https://example.org', 'tel:115', 'mailto:a@example.org'])('links to %s', url => {
    expect(renderMarkdown(`[ici](${url})`)).toBe(`<p><a href="${url}">ici</a></p>`);
  });

  it.each(['javascript:alert(1)', 'JavaScript:alert(1)', 'data:text/html,a', 'intent://a', '/a'])(
    'keeps a link to %s as text',
    url => {
      expect(renderMarkdown(`[ici](${url})`)).toBe(`<p>[ici](${url})</p>`);
    },
  );

  it('links a bare web address', () => {
    expect(renderMarkdown('Voir https://example.org.')).toContain('<a href="https://example.org">');
  });

  it('reduces an image to its alternative text', () => {
    expect(renderMarkdown('![Plan](https://example.org/plan.png)')).toBe('<p>Plan</p>');
  });

  it('marks a glossary term', () => {
    expect(renderMarkdown('La CAF.')).toBe('<p>La <span data-term="caf">CAF</span>.</p>');
  });

  it('does not mark a term inside a link', () => {
    expect(renderMarkdown('[CAF](tel:3230)')).toBe('<p><a href="tel:3230">CAF</a></p>');
  });

  it('isolates the text of a phone link in Arabic, but not its target', () => {
    expect(renderMarkdown('[01 99 00 12 34](tel:0199001234)', 'ar')).toBe(
      '<p><a href="tel:0199001234">\u206601 99 00 12 34\u2069</a></p>',
    );
  });
});

describe('extractPlainText', () => {
  it('returns one line per paragraph or line break, without markup', () => {
    const text = '## Titre\n\nLa **CAF**\n[ici](https://example.org)\n\n- un\n- deux';
    const tokens = parseMarkdown({ text, lang: 'fr' }, matchTerms);
    expect(extractPlainText(tokens)).toBe('Titre\nLa CAF\nici\nun\ndeux');
  });
});
