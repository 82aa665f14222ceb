import { NotificationsScreen } from '../../screens/NotificationsScreen';
import type { ScreenDefinitions } from '../types';

export type DiscussionParams = {
  Community: { communityId: string };
  Thread: { communityId: string; threadId: string };
  Notifications: undefined;
};

export const discussionScreens: Partial<ScreenDefinitions<DiscussionParams>> = {
  Notifications: { component: NotificationsScreen },
};
