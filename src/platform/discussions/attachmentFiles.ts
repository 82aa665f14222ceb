import type { Attachment } from '@belfry/core/model/post';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { PickedFile } from '../../services/device';
import type { AttachmentFiles } from '../../services/discussions';

const PHOTO_QUALITY = 0.8;
const MAX_FILE_NAME_LENGTH = 100;

async function pickPhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: PHOTO_QUALITY,
    // Converts HEIC, which older Android versions cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  // On Android `asset.mimeType` and `asset.fileName` describe the original, not the converted copy.
  const { uri, name, extension, type, size } = new File(asset.uri);
  const baseName = Paths.parse(asset.fileName ?? name).name;
  return { uri, name: baseName + extension, mime: type, bytes: size };
}

/** Another student chose `name`, so it is reduced to one path segment. The extension is kept. */
function toSafeFileName(name: string): string {
  return name.slice(-MAX_FILE_NAME_LENGTH).replace(/^\.*$|[^\w.-]/g, '_');
}

async function openAttachment({ id, url, name, mime }: Attachment): Promise<void> {
  const directory = new Directory(Paths.cache, 'attachments', id);
  directory.create({ intermediates: true, idempotent: true });
  const destination = new File(directory, toSafeFileName(name));
  const file = await File.downloadFileAsync(url, destination, { idempotent: true });
  if (await file.canPreview({ mimeType: mime }))
    await file.preview({ title: name, mimeType: mime });
  else await shareAsync(file.uri, { mimeType: mime });
}

export const attachmentFiles: AttachmentFiles = {
  pickPhoto,
  openAttachment,
  hasLocalFile: (uri) => new File(uri).exists,
  removeLocalFile: (uri) => {
    const file = new File(uri);
    // Never an original: the pickers and the recorder write their files to the cache.
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
