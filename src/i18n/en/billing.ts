export const billing = {
  title: 'Store',
  balance: 'Your balance',
  plansTitle: 'Plans',
  plans: { free: 'Free', lite: 'Lite', pro: 'Pro' },
  status: {
    plan: '{{name}} plan',
    until: '{{name}} until {{date}}',
    ended: 'Free plan · {{name}} ended {{date}}',
  },
  currentPlan: 'Your plan',
  pricePer: {
    month: '{{price}} / month',
    halfYear: '{{price}} / 6 months',
    year: '{{price}} / year',
  },
  features: {
    studies: 'Calendar, coursework and discussions',
    authenticator: 'Authenticator, reminders and widgets',
    credits: '{{credits}} credits now and with every renewal',
    browsers_one: 'Browser Link for {{count}} browser',
    browsers_other: 'Browser Link for {{count}} browsers',
    autofill: 'Code autofill in Belfry’s browser',
  },
  subscribe: 'Get {{name}}',
  purchasing: 'Purchasing…',
  renewalTerms:
    'Plans renew automatically until you cancel. Change or cancel yours under Subscriptions in your phone’s app store, at least 24 hours before it renews.',
  packs: {
    title: 'Registration credits',
    buy: 'Buy {{name}} for {{price}}',
    jobs_one: 'For {{count}} registration',
    jobs_other: 'For {{count}} registrations',
    terms:
      'Credits don’t expire. You get one back if you cancel in time, or if the attempt fails through no fault of yours. A place is never guaranteed.',
  },
  restore: 'Restore purchases',
  dismiss: 'OK',
  outcomes: {
    purchased: { message: 'Purchase complete', detail: 'Thank you! It’s in your account.' },
    cancelled: { message: 'Purchase cancelled', detail: 'You weren’t charged.' },
    failed: {
      message: 'The purchase didn’t go through',
      detail: 'Check your payment method in the app store and try again.',
    },
    pending: {
      message: 'Waiting for the payment',
      detail: 'Your purchase is added once the app store confirms it.',
    },
    undelivered: {
      message: 'Paid, but not added yet',
      detail: 'Don’t buy it again. Belfry adds it the next time you open the app online.',
    },
    restored: { message: 'Purchases restored', detail: 'Your plan and credits are up to date.' },
    nothing_to_restore: {
      message: 'Nothing to restore',
      detail: 'This app store account has no active plan. Credits stay with your Belfry account.',
    },
    other_account: {
      message: 'Bought with another Belfry account',
      detail: 'Sign in to that account to use the purchase.',
    },
    not_verified: {
      message: 'The app store didn’t confirm the purchase',
      detail: 'If you were charged, tap Restore purchases in a few minutes.',
    },
  },
  unavailable: {
    title: 'Purchases aren’t available',
    message:
      'This version of Belfry can’t sell plans or credits. Any that you already have keep working.',
  },
  history: {
    open: 'History',
    title: 'Credit history',
    emptyTitle: 'No credits yet',
    emptyMessage: 'Credits that you buy, use or get back are listed here.',
    backToStore: 'Back to the Store',
    reasons: {
      purchase: 'Credits added',
      job_reserve: 'Registration scheduled',
      job_refund: 'Credit refunded',
    },
  },
};
