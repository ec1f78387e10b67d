import {useEffect, useRef, useState, type ReactNode} from 'react';
import {PixelRatio} from 'react-native';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';
import type {ImageFormat} from '../../../services/AppServices';
import {useOffscreenCapture} from '../../capture/useOffscreenCapture';
import {ExportPage} from '../page/ExportPage';
import type {NumberedPage} from '../page/pageTypes';
import {EXPORT_FORMATS, type ExportRequest} from './exportRequest';
import {writeExportFiles} from './writeExportFiles';

// 200 dpi on A4.
const CAPTURE_WIDTH_PX = 1654;
const CAPTURE_TIMEOUT_MS = 30_000;

interface ExportSharing {
  /** Writes the files and opens the share sheet. Ignored while an export is running. */
  shareExport: (request: ExportRequest) => void;
  cancelExport: () => void;
  isPending: boolean;
  hasFailed: boolean;
  /** The 1-based number of the page being captured; 0 outside the capture phase. */
  currentPageNumber: number;
  /** Must be rendered, outside any transformed view. */
  captureHost: ReactNode;
}

export function useExportSharing(): ExportSharing {
  const {fileSystem, shareSheet} = useServices();
  const {captureElement, captureHost} = useOffscreenCapture();
  const [currentPageNumber, setCurrentPageNumber] = useState(0);
  const isCancelledRef = useRef(false);

  const cancelExport = () => {
    isCancelledRef.current = true;
  };
  useEffect(() => cancelExport, []);

  const capturePage = (page: NumberedPage, format: ImageFormat) => {
    if (isCancelledRef.current) {
      throw new Error(`Export cancelled before "${page.pageLabel}"`);
    }
    setCurrentPageNumber(pageNumber => pageNumber + 1);
    const element = <ExportPage page={page} width={CAPTURE_WIDTH_PX / PixelRatio.get()} />;
    return captureElement(element, format, CAPTURE_TIMEOUT_MS);
  };

  const {runAction, isPending, hasFailed} = useAsyncAction(async (request: ExportRequest) => {
    isCancelledRef.current = false;
    try {
      const uris = await writeExportFiles(request, {fileSystem, capturePage}).finally(() =>
        setCurrentPageNumber(0),
      );
      if (!isCancelledRef.current) {
        await shareSheet.shareFiles(uris, EXPORT_FORMATS[request.format].mimeType);
      }
    } catch (error) {
      // Cancelling, or closing the screen, interrupts the capture with an error that is no failure.
      if (!isCancelledRef.current) {
        throw error;
      }
    }
  });

  return {
    shareExport: runAction,
    cancelExport,
    isPending,
    hasFailed,
    currentPageNumber,
    captureHost,
  };
}
