export type DiscussionServices = object;

export type MediaStore = object;

export interface MediaServices {
  /** Null without a storage adapter. */
  mediaStore: MediaStore | null;
}
