import type { DocumentPicker } from '@/services/device';

export const previewDocumentPicker: DocumentPicker = {
  async pickFiles() {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: true, hidden: true });
    input.accept = '.pdf,.ppt,.pptx,.ppsx,.zip';
    document.body.append(input);

    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();

    return [...(input.files ?? [])].map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      sizeBytes: file.size,
    }));
  },

  async readRange({ uri }, { offset, sizeBytes }) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(offset, offset + sizeBytes).arrayBuffer());
  },

  discardFile: async ({ uri }) => URL.revokeObjectURL(uri),
};
