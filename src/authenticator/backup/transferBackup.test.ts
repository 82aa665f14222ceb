import { expect, it, vi } from 'vitest';

import { pickBackup } from './transferBackup';

it("removes the picker's copy of a file that is not a backup", async () => {
  const files = {
    pickFile: async () => ({ name: 'export.json', uri: 'file:///cache/export.json', bytes: 2 }),
    readText: async () => '{}',
  };
  const attachmentFiles = { removeLocalFile: vi.fn() };

  await pickBackup({ files, attachmentFiles });

  expect(attachmentFiles.removeLocalFile).toHaveBeenCalledWith('file:///cache/export.json');
});
