import {colors} from '../../../theme/colors';
import {estimateTextHeightPt} from '../page/estimateLines';
import {PageText} from '../page/PageText';
import type {PageBlock, PageContext} from '../page/pageTypes';

/** Returns a short remark in small print. It is omitted if `text` is empty. */
export function createNoteBlock(text: string, {contentWidthPt}: PageContext): PageBlock {
  const row = {
    heightPt: estimateTextHeightPt(text, 'caption', contentWidthPt),
    searchText: text,
    renderContent: (scale: number) => (
      <PageText scale={scale} variant="caption" color={colors.textSecondary}>
        {text}
      </PageText>
    ),
  };
  return {rows: text === '' ? [] : [row]};
}
