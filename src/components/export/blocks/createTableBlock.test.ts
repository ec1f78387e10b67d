import {createTableBlock} from './createTableBlock';

const COLUMNS = [{title: 'No.', widthPt: 24}, {title: 'Note'}];

function getRowHeightsPt(note) {
  return createTableBlock(COLUMNS, [['1', note]], {contentWidthPt: 450}).rows.map(
    row => row.heightPt,
  );
}

it('reserves one line for short text', () => {
  expect(getRowHeightsPt('Width')).toEqual([22]);
});

it('grows a row to the line count of its tallest cell', () => {
  expect(getRowHeightsPt('厨'.repeat(100))).toEqual([52]);
});

it('continues a cell of more than 24 lines in further rows', () => {
  expect(getRowHeightsPt('a\n'.repeat(50))).toEqual([367, 367, 37]);
});
