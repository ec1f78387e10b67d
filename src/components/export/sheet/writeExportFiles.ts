import type {FileSystem, ImageFormat} from '../../../services/AppServices';
import {buildCsv} from '../../../services/export/buildCsv';
import {buildPdf} from '../../../services/export/buildPdf';
import {getExportFileName} from '../../../services/export/getExportFileName';
import {getSearchLines} from '../page/getSearchLines';
import type {NumberedPage} from '../page/pageTypes';
import type {ExportRequest} from './exportRequest';

interface ExportDependencies {
  fileSystem: FileSystem;
  /** Resolves to `page` as a base64 image. */
  capturePage: (page: NumberedPage, format: ImageFormat) => Promise<string>;
}

async function writePdf(
  nameParts: string[],
  pages: NumberedPage[],
  {fileSystem, capturePage}: ExportDependencies,
): Promise<string> {
  const capturedPages = [];
  for (const page of pages) {
    capturedPages.push({
      jpegBase64: await capturePage(page, 'jpg'),
      searchLines: getSearchLines(page),
    });
  }
  const base64 = await buildPdf({
    title: nameParts.filter(Boolean).join(' - '),
    paper: pages[0].paper,
    pages: capturedPages,
  });
  return fileSystem.writeCacheFile(getExportFileName(nameParts, 'pdf'), base64, 'base64');
}

async function writeImages(
  nameParts: string[],
  pages: NumberedPage[],
  {fileSystem, capturePage}: ExportDependencies,
): Promise<string[]> {
  const uris = [];
  for (const page of pages) {
    const fileName = getExportFileName(
      pages.length > 1 ? [...nameParts, page.pageLabel] : nameParts,
      'png',
    );
    uris.push(await fileSystem.writeCacheFile(fileName, await capturePage(page, 'png'), 'base64'));
  }
  return uris;
}

/** Writes the files of `request` to the cache directory, capturing one page at a time, and returns their URIs. */
export async function writeExportFiles(
  request: ExportRequest,
  dependencies: ExportDependencies,
): Promise<string[]> {
  switch (request.format) {
    case 'pdf':
      return [await writePdf(request.nameParts, request.pages, dependencies)];
    case 'png':
      return writeImages(request.nameParts, request.pages, dependencies);
    case 'csv':
      return [
        await dependencies.fileSystem.writeCacheFile(
          getExportFileName(request.nameParts, 'csv'),
          buildCsv(request.rows),
          'utf8',
        ),
      ];
  }
}
