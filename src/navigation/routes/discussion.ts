import { BlockedUsersScreen } from '../../screens/BlockedUsersScreen';
import { CommunityScreen } from '../../screens/CommunityScreen';
import { EditPostScreen } from '../../screens/EditPostScreen';
import { ModerationScreen } from '../../screens/ModerationScreen';
import { NewThreadScreen } from '../../screens/NewThreadScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { PhotoScreen } from '../../screens/PhotoScreen';
import { ThreadScreen } from '../../screens/ThreadScreen';
import { UnsentPostsScreen } from '../../screens/UnsentPostsScreen';
import type { ScreenDefinitions } from '../types';

export type DiscussionParams = {
  Community: { communityId: string };
  Thread: { communityId: string; threadId: string };
  NewThread: { communityId: string };
  EditPost: { postId: string };
  Photo: { url: string; name: string };
  Moderation: { communityId: string };
  BlockedUsers: undefined;
  UnsentPosts: undefined;
  Notifications: undefined;
};

export const discussionScreens: ScreenDefinitions<DiscussionParams> = {
  Community: { component: CommunityScreen, path: 'communities/:communityId' },
  Thread: { component: ThreadScreen, path: 'communities/:communityId/threads/:threadId' },
  NewThread: { component: NewThreadScreen, isForm: true },
  EditPost: { component: EditPostScreen, isForm: true },
  Photo: { component: PhotoScreen, isForm: true },
  Moderation: { component: ModerationScreen },
  BlockedUsers: { component: BlockedUsersScreen },
  UnsentPosts: { component: UnsentPostsScreen },
  Notifications: { component: NotificationsScreen },
};
