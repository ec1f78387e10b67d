import {getBlockRows, getBlocksHeightPt, paginateBlocks} from './paginateBlocks';

const CONTENT_HEIGHT_PT = 100;

function createRow(heightPt) {
  return {heightPt, searchText: '', renderContent: () => null};
}

function createBlock(rowHeightsPt, headerHeightPt) {
  return {rows: rowHeightsPt.map(createRow), header: headerHeightPt && createRow(headerHeightPt)};
}

function getRowHeightsByPage(blocks) {
  return paginateBlocks(blocks, CONTENT_HEIGHT_PT).map(page =>
    page.flatMap(getBlockRows).map(row => row.heightPt),
  );
}

it('returns one empty page for no blocks', () => {
  expect(getRowHeightsByPage([])).toEqual([[]]);
});

it('keeps rows that fill the page exactly on one page', () => {
  expect(getRowHeightsByPage([createBlock([50, 50])])).toEqual([[50, 50]]);
});

it('counts the 16 pt gap between two blocks', () => {
  expect(getRowHeightsByPage([createBlock([50]), createBlock([35])])).toEqual([[50], [35]]);
});

it('repeats the header above rows that continue on the next page', () => {
  expect(getRowHeightsByPage([createBlock([40, 41, 42], 10)])).toEqual([
    [10, 40, 41],
    [10, 42],
  ]);
});

it('moves a header to the next page with its first row', () => {
  expect(getRowHeightsByPage([createBlock([60]), createBlock([20], 10)])).toEqual([[60], [10, 20]]);
});

it('omits the header of a block that has no rows', () => {
  expect(getRowHeightsByPage([createBlock([], 10), createBlock([20])])).toEqual([[20]]);
});

it('fits a block that takes the height left by getBlocksHeightPt', () => {
  const table = createBlock([20, 20], 10);
  const drawing = createBlock([CONTENT_HEIGHT_PT - getBlocksHeightPt([table])]);

  expect(getRowHeightsByPage([drawing, table])).toEqual([[34, 10, 20, 20]]);
});
