* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
html {
  --themeTint: var(--primaryTint);
  --themeInk: var(--primary);
  background: var(--paper);
  color: var(--ink);
  -webkit-text-size-adjust: 100%;
}
body {
  max-width: 42rem;
  margin: auto;
  padding: 0 16px;
  font-size: 1.125rem;
  overflow-wrap: break-word;
}
[lang] {
  font-family: NotoSans, sans-serif;
  line-height: 1.5;
}
[lang='ar'],
[lang='ps'],
[lang='fa'] {
  font-family: Vazirmatn, NotoSans, sans-serif;
  line-height: 1.7;
}
[lang='ti'] {
  font-family: NotoSansEthiopic, NotoSans, sans-serif;
  line-height: 1.6;
}
a {
  color: var(--primary);
  text-underline-offset: 0.2em;
}
/* Keeps the groups of a phone number on one line. */
.body a[href^='tel:'] {
  display: inline-block;
}
a:active,
summary:active {
  opacity: 0.6;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
h1 {
  font-size: 1.4em;
}
h1 [lang] {
  line-height: 1.4;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
pre {
  white-space: pre-wrap;
}
blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--line);
}
table {
  width: 100%;
  table-layout: fixed;
  border-collapse: collapse;
}
th,
td {
  padding: 4px 8px;
  border: 1px solid var(--line);
}
.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  display: block;
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

/* Masthead */
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}
.brand svg {
  width: 2rem;
  height: 2rem;
}
.languages {
  position: relative;
  margin-inline-start: auto;
  font-size: 1rem;
}
.languages summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
.languages summary::-webkit-details-marker {
  display: none;
}
.languages ul {
  position: absolute;
  inset-inline-end: 0;
  z-index: 1;
  width: max-content;
  min-width: 200px;
  margin-top: 4px;
  padding: 8px;
  box-shadow: 0 8px 24px -8px var(--scrim);
}
.languages a {
  display: block;
  padding: 12px;
  border-radius: 8px;
  color: inherit;
  text-decoration: none;
}
.languages [aria-current='true'] {
  background: var(--primaryTint);
}
.qr-code,
.printed-target {
  display: none;
}

/* Two languages */
.pair {
  margin-top: 12px;
}
.text,
.french {
  display: block;
}
.french {
  color: var(--french);
}
.pair > .french,
.body > .french {
  margin-top: 4px;
  padding-inline-start: 10px;
  border-inline-start: 3px solid var(--frenchRule);
  font-size: 0.89em;
}
h1.pair > .french {
  padding: 0;
  border: 0;
  font-size: 0.72em;
}
.french a {
  color: inherit;
}
a.term {
  color: inherit;
  font: inherit;
  text-decoration-style: dotted;
  text-decoration-thickness: 2px;
}

/* Contents */
.contents {
  margin-bottom: 24px;
}
.contents a {
  color: inherit;
  text-decoration: none;
}
.contents .text {
  font-weight: 700;
}
.organiser {
  display: block;
  margin-top: 4px;
  color: var(--mutedInk);
  font-size: 0.8em;
}

/* Sheet */
article + article {
  margin-top: 32px;
}
.title {
  margin: 0 -16px;
  padding: 20px 16px;
  background: var(--themeTint);
}
.banner {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warningTint);
  color: var(--warning);
  font-weight: 700;
}
.byline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin-top: 16px;
  color: var(--mutedInk);
  font-size: 0.85em;
}
.tag {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--tag);
  color: var(--ink);
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  margin-top: 28px;
  font-size: 1.1em;
}
.heading .text {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 8px;
}
.heading .icon {
  color: var(--themeInk);
}
.heading .french {
  font-size: 0.81em;
}
.step,
.bullet {
  display: flex;
  align-items: baseline;
  gap: 8px;
}
.step-number {
  flex: none;
  min-width: 2em;
  border-radius: 1em;
  background: var(--themeTint);
  color: var(--themeInk);
  font:
    700 0.85em/2 NotoSans,
    sans-serif;
  text-align: center;
}
.bullet::before {
  content: '';
  flex: none;
  margin: 0 0.5em;
  border: 0.2em solid var(--themeInk);
  border-radius: 50%;
  transform: translateY(-0.1em);
}
.body > ol > li + li,
.contact li + li {
  border-top: 1px solid var(--line);
}
.body > ol > li + li {
  margin-top: 12px;
}
.pair ol,
.pair ul {
  padding-inline-start: 1.5em;
  list-style: revert;
}
.contact {
  margin-top: 20px;
  padding-block: 0;
}
.field {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 0 12px;
  padding: 10px 0;
  text-decoration: none;
}
.field .icon {
  grid-row: span 2;
  color: var(--primary);
}
.label {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  align-items: baseline;
  color: var(--mutedInk);
  font-size: 0.8em;
}
.value {
  justify-self: start;
  max-width: 100%;
  font-size: 0.95em;
}
a .value {
  font-weight: 700;
  text-decoration: underline;
}
.provenance {
  margin-top: 20px;
  color: var(--mutedInk);
  font-size: 0.8em;
}
.provenance .french {
  font-size: 1em;
}
.source {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 8px;
  margin-top: 12px;
}

/* Unavailable sheet, invalid link */
.message {
  margin-bottom: 16px;
  padding: 24px 16px;
  text-align: center;
}
.message .icon {
  width: 2.5rem;
  height: 2.5rem;
  color: var(--mutedInk);
}
.message h1 {
  margin-bottom: 8px;
  font-size: 1.2em;
}
.message .french {
  font-size: 0.89em;
}

/* Glossary */
.glossary .card {
  margin-top: 12px;
  scroll-margin-top: 16px;
}
.glossary :target {
  border-color: var(--accent);
  box-shadow: 0 0 0 3px var(--highlight);
}
.glossary dt {
  font-weight: 700;
}
.glossary dd {
  margin-top: 4px;
}

/* Store links */
.stores {
  display: grid;
  gap: 12px;
  margin: 32px 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--primaryTint);
  font-size: 1rem;
  text-align: center;
}
.stores a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 700;
  text-decoration: none;
}

@media (min-width: 42rem) {
  .title {
    border-radius: 16px;
  }
}
