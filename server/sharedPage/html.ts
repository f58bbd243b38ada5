import { markdown } from '../../domain/markdown';

/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

/** `undefined` and `false` render nothing, which allows `condition && html`…``. */
type HtmlValue = Html | string | number | undefined | false | HtmlValue[];

/** `markup` must not hold unescaped text from an editor or a request. */
export function trustMarkup(markup: string): Html {
  return { markup };
}

function serializeValue(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : markdown.utils.escapeHtml(String(value));
}

/** A template tag that escapes every string value. Attribute values need double quotes. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return trustMarkup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}
