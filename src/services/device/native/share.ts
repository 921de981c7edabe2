import Share from 'react-native-share';

import type { ShareService } from '../types';
import { getFileUri } from './files';

// Without `failOnCancel: false`, dismissing the sheet rejects.
export const share: ShareService = {
  async shareFiles({ paths, mimeType, title }) {
    const urls = paths.map(getFileUri);
    // On Android `urls` sends a multiple-file intent, which fewer apps accept.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    await Share.open({ ...content, type: mimeType, title, subject: title, failOnCancel: false });
  },
  async shareText({ message, title }) {
    await Share.open({ message, title, subject: title, failOnCancel: false });
  },
};
