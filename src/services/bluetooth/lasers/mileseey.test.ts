import {encodeAscii} from '../../../../dev/fakes/bluetooth/byteEncoding';
import {decodeLaserFrame} from './mileseey';

it.each([
  ['0.762m', {kind: 'distance', valueMm: 762}],
  ['\x02 31.07m\r\n\0', {kind: 'distance', valueMm: 31_070}],
  ['7.25ft', {kind: 'wrongUnit'}],
  ['9.600m2', {kind: 'wrongUnit'}],
  ['762.0mm', {kind: 'wrongUnit'}],
  ['62m', {kind: 'wrongUnit'}],
  ['\0\0', {kind: 'ignored'}],
])('decodes %j as %j', (text, expectedFrame) => {
  expect(decodeLaserFrame(Uint8Array.from(encodeAscii(text)))).toEqual(expectedFrame);
});
