import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

export const sharing = {
  shareText: (message) => Share.open({ message, failOnCancel: false }),

  /** `content` is a string or a `Uint8Array`. Android's file provider covers only the cache directory. */
  shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
