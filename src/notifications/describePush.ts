import type { PushPayload } from '@belfry/core/model/push';
import type { TFunction } from 'i18next';

import type { LocalNotification } from '../services/localNotifications';
import { createAppLink } from './appLinks';

export function describePush(t: TFunction, payload: PushPayload): Omit<LocalNotification, 'id'> {
  switch (payload.type) {
    case 'job_result':
    case 'job_check_failed':
      return {
        channel: 'registration',
        title: payload.targetTitle,
        body: t(`notifications.push.${payload.type}`, {
          reason: t(`registration.reasons.${payload.reason}`),
        }),
        link: createAppLink(`jobs/${payload.jobId}`),
      };
    case 'session_expired':
      return {
        channel: 'updates',
        title: payload.institutionName,
        body: t('notifications.push.sessionExpired'),
        link: createAppLink(`connections/${payload.connectionId}`),
      };
    case 'import_changes':
      return {
        channel: 'updates',
        title: t('notifications.push.changesTitle'),
        body: t('notifications.push.changes', { count: payload.changeCount }),
        link: createAppLink('home'),
      };
    case 'reply':
      return {
        channel: 'updates',
        title: payload.communityTitle,
        body: t('notifications.push.reply'),
        link: createAppLink(`communities/${payload.communityId}/threads/${payload.threadId}`),
      };
    case 'code_request':
      return {
        channel: 'updates',
        title: payload.browserName,
        body: t('notifications.push.codeRequest'),
        link: createAppLink(`code-requests/${payload.requestId}`),
      };
  }
}
