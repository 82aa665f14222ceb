import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/device';

export const files: Files = {
  pickFile: async () => {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const { uri, name, mimeType } = asset;
    return { uri, name, mime: mimeType ?? 'application/octet-stream', bytes: new File(uri).size };
  },
  readText: async (uri) => new TextDecoder().decode(await new File(uri).bytes()),
  shareTextFile: async ({ name, mime, text }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: mime });
  },
};
