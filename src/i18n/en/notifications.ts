export const notifications = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{count}} unread',
  unreadLabel: 'Unread: {{label}}',
  markAllRead: 'Mark all as read',
  empty: {
    title: 'Nothing new',
    message: 'Replies, schedule changes and registration results will show up here.',
  },
  push: {
    job_result: "{{reason}}. Check the university's registration system to confirm.",
    job_check_failed: '{{reason}}. Open Belfry before registration starts.',
    sessionExpired: 'Your university session has expired. Reconnect to stay up to date.',
    changesTitle: 'Your schedule changed',
    changes_one: '{{count}} class or deadline changed.',
    changes_other: '{{count}} classes or deadlines changed.',
    reply: 'There’s a new reply in a thread you follow.',
    codeRequest: 'This browser is asking for a sign-in code.',
  },
};
