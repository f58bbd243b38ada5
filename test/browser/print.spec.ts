import { expect, test } from './support/fixtures';

/** Chromium writes one uncompressed font descriptor for each font that a PDF uses. */
function listFonts(pdf) {
  const descriptors = pdf.toString('latin1').match(/\/Type \/FontDescriptor[^]*?endobj/g) ?? [];
  return descriptors.map(descriptor => ({
    family: /\/FontName \/(?:[A-Z]{6}\+)?(\w+)/.exec(descriptor)[1],
    isEmbedded: descriptor.includes('/FontFile'),
  }));
}

for (const [language, scriptFamily] of [
  ['ar', 'Vazirmatn'],
  ['ti', 'NotoSansEthiopic'],
]) {
  test(`a hand-out in ${language} prints with ${scriptFamily} embedded and no fallback font`, async ({
    app,
    context,
  }) => {
    await app.completeOnboarding({ language: 'fr', city: 'Lille' });
    await app.startMeeting({ language });
    await app.openNeed('get-paperwork-help');
    await app.addToHandout('town-social-service--lille');
    await app.addToHandout('paperwork-help');
    await app.openHandout();

    const pageOpened = context.waitForEvent('page');
    await app.tapButton('handout.print');
    const printPage = await pageOpened;
    await printPage.emulateMedia({ media: 'print' });
    await expect(printPage.getByRole('article')).toHaveCount(2);
    await printPage.evaluate(() => document.fonts.ready);
    const fonts = listFonts(await printPage.pdf({ preferCSSPageSize: true }));

    expect(new Set(fonts.map(font => font.family))).toEqual(new Set(['NotoSans', scriptFamily]));
    expect(fonts.filter(font => !font.isEmbedded)).toEqual([]);
  });
}
