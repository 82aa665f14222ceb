export const settings = {
  title: 'Settings',
  store: 'Plan and credits',
  name: {
    title: 'Your name',
    hint: 'Other students see it on your posts. Earlier posts keep the old name.',
  },
  preferences: 'Preferences',
  language: 'Language',
  appearance: 'Appearance',
  system: 'Same as phone',
  light: 'Light',
  dark: 'Dark',
  manage: 'Manage',
  destinations: {
    Jobs: 'Registration bot',
    Courses: 'Courses',
    HiddenItems: 'Hidden items',
    BrowserLink: 'Browser Link',
    BlockedUsers: 'Blocked people',
    Notifications: 'Recent updates',
  },
  about: 'About',
  version: 'Version',
  independence:
    'Belfry is independent of any university. Confirm dates and registrations in your university’s own system.',
  notifications: {
    title: 'Notifications',
    off: 'Off',
    permission: {
      requestable: 'Belfry needs your permission to send any of these.',
      blocked: 'Notifications are off for Belfry in your phone’s settings.',
    },
    reminders: 'Reminders',
    updates: 'Updates',
    delivery:
      'Reminders arrive even when Belfry is closed. Updates arrive while it’s open, or the next time you open it.',
    categories: {
      deadlines: { title: 'Deadlines', detail: '24 and 3 hours before, never at night' },
      exams: { title: 'Exams', detail: 'A week, a day and an hour before' },
      classes: { title: 'Classes', detail: '15 minutes before, with the room' },
      registration: {
        title: 'Registration bot',
        detail: 'Warnings before an attempt, and its result',
      },
      session: { title: 'University sign-in', detail: 'When you need to reconnect' },
      changes: { title: 'Timetable changes', detail: 'New rooms, times and cancellations' },
      replies: { title: 'Replies', detail: 'In threads that you follow' },
    },
  },
  storedData: {
    title: 'What is stored where',
    nowhere: 'Never stored',
    phone: 'Only on this phone',
    server: 'In your Belfry account',
    shared: 'Seen by other students',
  },
  licenses: {
    title: 'Licences',
    content: 'Data and fonts',
    texts: 'Open-source licences',
    packages_one: '{{count}} package',
    packages_other: '{{count}} packages',
  },
  facts: {
    password: {
      title: 'Your university password',
      detail: 'You type it on your university’s own page. Belfry doesn’t read it.',
    },
    tracking: { title: 'How you use the app', detail: 'Belfry has no ads and no tracking.' },
    secrets: {
      title: 'Authenticator secrets',
      detail: 'Encrypted. They leave the phone only in a backup that you export.',
    },
    sessions: {
      title: 'University sessions and calendar links',
      detail: 'Encrypted, and removed when you sign out.',
    },
    profile: {
      title: 'Profile and purchases',
      detail: 'Your name, e-mail, plan and credits. Accounts are hosted on Google Firebase.',
    },
    studies: {
      title: 'Your studies',
      detail: 'Courses, events, coursework, attendance, notes and registration jobs.',
    },
    serverSession: {
      title: 'A session for Server Mode',
      detail: 'Only if you authorize it. It’s encrypted, and deleted when you revoke access.',
    },
    browsers: {
      title: 'Paired browsers',
      detail: 'Their names and public keys. Codes pass through end-to-end encrypted.',
    },
    posts: {
      title: 'Your posts',
      detail: 'Members of a community see your name, text and attachments, but not your e-mail.',
    },
    deletedStudies: {
      title: 'Your profile and studies',
      detail: 'Events, coursework, attendance, notes and registration jobs.',
    },
    deletedAccess: {
      title: 'Your connections',
      detail: 'University sessions, server access and paired browsers.',
    },
    deletedPosts: {
      title: 'Your posts and votes',
      detail: 'Other students’ replies stay readable.',
    },
    keptCodes: {
      title: 'Authenticator entries',
      detail: 'They stay on this phone and work without an account.',
    },
    keptEnrolments: {
      title: 'Your university account',
      detail: 'Registrations that already went through aren’t affected.',
    },
    holidays: {
      title: 'Public holidays',
      detail:
        'Generated from date-holidays by commenthol and its contributors, which draws on Wikipedia. Shared under CC BY-SA 4.0: creativecommons.org/licenses/by-sa/4.0',
    },
    fonts: {
      title: 'IBM Plex Sans and Mono',
      detail: '© IBM Corp., under the SIL Open Font License 1.1.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Belfry?',
    message:
      'Your calendar, reminders and university sessions are removed from this phone. Authenticator entries stay.',
    unsynced_one: '{{count}} change hasn’t synced yet and will be lost.',
    unsynced_other: '{{count}} changes haven’t synced yet and will be lost.',
    drafts_one: '{{count}} draft of a post hasn’t been sent and will be lost.',
    drafts_other: '{{count}} drafts of posts haven’t been sent and will be lost.',
    jobDrafts_one: '{{count}} draft of a registration will be lost.',
    jobDrafts_other: '{{count}} drafts of registrations will be lost.',
    localJobs_one:
      'A Local Mode registration needs this phone and won’t run while you’re signed out.',
    localJobs_other:
      '{{count}} Local Mode registrations need this phone and won’t run while you’re signed out.',
    confirm: 'Sign out now',
    confirmAnyway: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    removed: 'Deleted for good',
    kept: 'What stays',
    subscription: 'This doesn’t cancel a subscription. Cancel it in your phone’s app store.',
    openJobs_one: 'Your scheduled registration will be cancelled.',
    openJobs_other: 'Your {{count}} scheduled registrations will be cancelled.',
    credits_one: 'You’ll lose your unused credit.',
    credits_other: 'You’ll lose your {{count}} unused credits.',
    confirmTitle: 'Confirm it’s you',
    confirmMessage: 'Sign in again to delete the account {{email}}. This can’t be undone.',
    submit: 'Delete my account',
    submitWithPlatform: 'Sign in and delete',
    resetSent: 'We sent a link to {{email}}.',
    done: 'Your account has been deleted.',
  },
  configuration: {
    title: 'This build isn’t set up',
    message:
      'Belfry was built without the settings below. Copy .env.example to .env, fill them in and build again.',
  },
};
