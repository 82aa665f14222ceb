import type { Post } from '@belfry/core/model/post';
import { createContext, useContext, useState, type ReactNode } from 'react';

import { BlockAuthorDialog, DeletePostDialog, ReportPostSheet } from './PostDialogs';

const DIALOGS = { block: BlockAuthorDialog, delete: DeletePostDialog, report: ReportPostSheet };

interface PostDialog {
  type: keyof typeof DIALOGS;
  post: Post;
}

const PostDialogContext = createContext<((dialog: PostDialog) => void) | null>(null);

export function useOpenPostDialog(): (dialog: PostDialog) => void {
  const openDialog = useContext(PostDialogContext);
  if (openDialog === null) throw new Error('useOpenPostDialog requires a PostDialogProvider');
  return openDialog;
}

/** The dialogs are outside the list, because a live update can recycle the row that opened one. */
export function PostDialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<PostDialog | null>(null);
  const Dialog = dialog && DIALOGS[dialog.type];
  return (
    <PostDialogContext value={setDialog}>
      {children}
      {Dialog && <Dialog post={dialog.post} onDismiss={() => setDialog(null)} />}
    </PostDialogContext>
  );
}
