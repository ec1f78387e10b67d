import Share from 'react-native-share';
import type {ShareSheet} from '../AppServices';

export const nativeShareSheet: ShareSheet = {
  async shareFiles(uris, mimeType) {
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    const files = uris.length === 1 ? {url: uris[0]} : {urls: uris};
    await Share.open({...files, type: mimeType, failOnCancel: false});
  },
};
