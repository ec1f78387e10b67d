import Papa from 'papaparse';
import {buildCsv} from './buildCsv';

const ROW = {
  itemTitle: 'Hall',
  typeName: 'Measurements',
  measure: 'Reading',
  label: 'Width',
  value: '2.400',
  unit: 'm',
  source: 'Laser',
};

function readLabelCell(csv) {
  return Papa.parse(csv, {header: true}).data[0].Label;
}

it('writes a byte order mark, a header and CRLF-separated rows', () => {
  expect(buildCsv([ROW])).toBe(
    '\uFEFFItem,Type,Measure,Label,Value,Unit,Source\r\nHall,Measurements,Reading,Width,2.400,m,Laser',
  );
});

it.each(['=A1+1', '+44 20', '-5 mm', '@door', '\t=A1', '=A1\nsecond line'])(
  'prefixes the label %j with an apostrophe',
  label => {
    expect(readLabelCell(buildCsv([{...ROW, label}]))).toBe(`'${label}`);
  },
);

it.each(['Küche, 厨房', '32" door', 'two\nlines'])('round-trips the label %j', label => {
  expect(readLabelCell(buildCsv([{...ROW, label}]))).toBe(label);
});

it('quotes a label that contains a semicolon', () => {
  expect(buildCsv([{...ROW, label: 'left;right'}])).toContain(',"left;right",');
});
