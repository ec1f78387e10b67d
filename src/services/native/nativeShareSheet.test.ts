import Share from 'react-native-share';
import {nativeShareSheet} from './nativeShareSheet';

jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));

it('shares one file as url', async () => {
  await nativeShareSheet.shareFiles(['file:///Hall.pdf'], 'application/pdf');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///Hall.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('shares several files as urls', async () => {
  await nativeShareSheet.shareFiles(['file:///1.png', 'file:///2.png'], 'image/png');

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///1.png', 'file:///2.png'],
    type: 'image/png',
    failOnCancel: false,
  });
});

it('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(nativeShareSheet.shareFiles(['file:///1.png'], 'image/png')).rejects.toThrow(
    'not_available',
  );
});
