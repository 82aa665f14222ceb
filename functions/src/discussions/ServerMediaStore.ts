/** The server's side of the app's `MediaStore`. Both methods are idempotent. */
export interface ServerMediaStore {
  /** Ignores a file that `ownerId` did not upload, because a post can name any URL. */
  removeFile: (ownerId: string, url: string) => Promise<void>;
  /** Includes the files of drafts and of posts that were never sent. */
  removeAllFiles: (ownerId: string) => Promise<void>;
}
