import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /** Resolves to `{ name, size, readBytes }`, or to null if the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    return { name, size, readBytes: () => new File(uri).bytes() };
  },
};
