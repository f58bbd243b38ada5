import { buildEmailUrl, buildPhoneUrl, buildWebsiteUrl } from '../../domain/contactLinks';
import type { Contact, Sheet } from '../../domain/content';
import type { Language } from '../../domain/languages';
import { html, type Html } from './html';
import { type IconName, renderIcon } from './icons';
import { renderStringPair } from './text';
import { formatLinkTarget } from './tokens';

interface ContactField {
  name: keyof Contact;
  icon: IconName;
  buildUrl?: (value: string) => string | undefined;
}

const CONTACT_FIELDS: ContactField[] = [
  { name: 'address', icon: 'map-pin' },
  { name: 'hours', icon: 'clock' },
  { name: 'phone', icon: 'phone', buildUrl: buildPhoneUrl },
  { name: 'email', icon: 'mail', buildUrl: buildEmailUrl },
  { name: 'website', icon: 'globe', buildUrl: buildWebsiteUrl },
];

function renderField({ name, icon, buildUrl }: ContactField, value: string, lang: Language): Html {
  const url = buildUrl?.(value);
  const text = url && name === 'website' ? formatLinkTarget(url) : value;
  const content = html`${renderIcon(icon)}
    <span class="label">${renderStringPair(`contact.${name}`, lang)}</span>
    <span class="value" lang="fr" dir="ltr">${text}</span>`;
  return url
    ? html`<li><a class="field" href="${url}">${content}</a></li>`
    : html`<li class="field">${content}</li>`;
}

export function renderContact({ contact }: Sheet, lang: Language): Html | undefined {
  const fields = CONTACT_FIELDS.flatMap(field => {
    const value = contact?.[field.name];
    return value ? renderField(field, value, lang) : [];
  });
  if (fields.length === 0) return undefined;
  return html`<ul class="card contact">
    ${fields}
  </ul>`;
}
