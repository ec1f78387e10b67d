async function readPage(page) {
  const {items} = await page.getTextContent();
  const {width, height} = page.getViewport({scale: 1});
  return {
    text: items
      .map(item => item.str)
      .join(' ')
      .replace(/ +/g, ' '),
    widthPt: Math.round(width),
    heightPt: Math.round(height),
  };
}

/** Returns the title, the searchable text, and each page's text and size in whole points. */
export async function readPdf(bytes) {
  const {getDocument, VerbosityLevel} = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS})
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  const {info} = await pdf.getMetadata();
  await pdf.destroy();
  return {title: info.Title, text: pages.map(page => page.text).join('\n'), pages};
}
