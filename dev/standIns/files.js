import { getDocumentAsync } from 'expo-document-picker';

export const documentPicker = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file }] = assets;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

/** Sharing becomes a download. */
export const sharing = {
  shareText: (message) => sharing.shareFile({ name: 'shared.txt', mimeType: 'text/plain', content: message }),

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
