@page {
  size: A4;
  margin: 12mm 14mm 16mm;
  @bottom-center {
    content: counter(page) '/' counter(pages);
    font:
      9pt NotoSans,
      sans-serif;
  }
}

@media print {
  html {
    background: none;
    font-size: 10pt;
  }
  body {
    max-width: none;
    padding: 0;
  }
  .languages,
  .stores {
    display: none;
  }
  .masthead {
    flex-wrap: nowrap;
    gap: 10mm;
    padding: 0;
  }
  .brand {
    flex: none;
  }
  .qr-code {
    display: flex;
    align-items: center;
    gap: 2mm;
    text-align: end;
  }
  .qr-code svg {
    flex: none;
    width: 28mm;
    height: 28mm;
  }
  .dense svg {
    width: 42mm;
    height: 42mm;
  }
  .printed-target {
    display: block;
    grid-column: 1 / -1;
    color: var(--ink);
    font-size: 9.5pt;
  }
  .body .printed-target {
    margin-top: 2px;
    font-weight: 700;
  }
  .source .printed-target {
    flex-basis: 100%;
  }

  /* A4 is wide enough for the two languages side by side. */
  .pair {
    display: grid;
    grid-template-columns: 1fr;
    align-items: start;
    margin-top: 6px;
  }
  .pair > .french {
    grid-area: 1 / 2;
    margin: 0;
  }
  .pair > .french,
  .heading > .french {
    width: 84mm;
  }
  .french + .organiser {
    grid-column: 2;
    max-width: 84mm;
    margin: 0;
  }
  .pair:has(> .french) {
    grid-template-columns: 1fr auto;
    column-gap: 6mm;
  }
  .pair,
  .card,
  .provenance {
    break-inside: avoid;
  }
  .title,
  .banner,
  .byline,
  .heading {
    break-after: avoid;
  }
  .provenance {
    break-before: avoid;
  }

  h1.pair {
    align-items: center;
  }
  .title {
    margin: 0;
    padding: 10px 16px;
    border-radius: 12px;
  }
  .title,
  .step-number,
  .banner,
  .tag {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .byline,
  .source,
  .body > ol > li + li {
    margin-top: 6px;
  }
  .heading,
  .contact,
  .provenance {
    margin-top: 12px;
  }
  .contact {
    display: flex;
    flex-wrap: wrap;
    gap: 0 8mm;
  }
  .contact li + li {
    border: 0;
  }
  .field {
    padding: 6px 0;
  }
  .glossary dl {
    font-size: 0.9em;
  }
  .glossary dd {
    margin: 0;
  }
  .contents .card,
  .glossary .card {
    margin: 0;
    padding: 6px 0;
    border-width: 0 0 1px;
    border-radius: 0;
    box-shadow: none;
  }
}
