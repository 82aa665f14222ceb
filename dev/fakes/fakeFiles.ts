import type { Files, PickedFile } from '../../src/services/device';

type TextFile = Parameters<Files['shareTextFile']>[0];

export interface FakeFiles extends Files {
  /** The next `pickFile` returns this file; with none queued it acts as cancelled. */
  queueFile: (file: TextFile & { bytes?: number }) => void;
  sharedFiles: TextFile[];
}

export function createFakeFiles(): FakeFiles {
  const queuedFiles: PickedFile[] = [];
  const textsByUri = new Map<string, string>();
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    queueFile: ({ name, mime, text, bytes = text.length }) => {
      const uri = `file:///picked/${textsByUri.size}`;
      textsByUri.set(uri, text);
      queuedFiles.push({ uri, name, mime, bytes });
    },
    pickFile: async () => queuedFiles.shift() ?? null,
    readText: async (uri) => {
      const text = textsByUri.get(uri);
      if (text === undefined) throw new Error(`No file was picked at uri ${uri}`);
      return text;
    },
    shareTextFile: async (file) => {
      sharedFiles.push(file);
    },
  };
}
