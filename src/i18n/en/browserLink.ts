export const browserLink = {
  title: 'Browser Link',
  summary: {
    none: 'Fill codes in Chrome on your computer',
    paired_one: '{{name}} is paired',
    paired_other: '{{count}} browsers are paired',
    inactive: 'No browser is active',
  },
  gate: {
    title: 'Browser Link needs Lite or Pro',
    message:
      'Approve on your phone, and the code appears in Chrome on your computer. No typing, and encrypted all the way.',
    action: 'See plans',
  },
  empty: {
    title: 'Skip the typing',
    message: 'Add the Belfry extension to Chrome on your computer, open it and scan its QR code.',
  },
  list: {
    title: 'Paired browsers',
    pairedAt: 'Paired: {{day}}',
    options: 'Options for {{name}}',
    planEnded: 'Your plan has ended',
    planEndedDetail: 'Your browsers stay paired and work again with Lite or Pro.',
    limit_one: 'Your plan covers one browser. Revoke what’s paired to pair a different one.',
    limit_other: 'Your plan covers {{count}} browsers. To pair another, revoke one first.',
    offline: 'You’re offline. Pairing and sending codes need a connection.',
  },
  status: {
    active: 'Active',
    inactive: 'Inactive',
    unverified: 'Pair again',
  },
  help: {
    title: 'How it works',
    request: {
      title: 'Ask from Chrome',
      message:
        'On a sign-in page, open the extension and ask for a code. Then pick it on this phone.',
    },
    privacy: {
      title: 'Your keys stay here',
      message: 'Only the current code is sent, encrypted for that one browser.',
    },
    autofill: {
      title: 'Autofill on this phone',
      message: 'When a university sign-in inside Belfry asks for a code, one tap fills it in.',
    },
  },
  pair: {
    title: 'Pair a browser',
    scanHint:
      'Open the Belfry extension in Chrome on your computer and point the camera at its QR code.',
    unrelatedQrCode: 'That QR code isn’t from the Belfry extension.',
    cameraDeniedTitle: 'Camera access is off',
    cameraDenied: 'Belfry needs the camera to scan the extension’s QR code.',
    defaultName: 'Chrome on {{platform}}',
    confirmTitle: 'Is this your computer?',
    confirmMessage: 'Pair only a browser that’s in front of you, never a QR code someone sent you.',
    name: 'Browser name',
    invalidName: 'Enter a name of up to {{length}} characters.',
    duplicateName: 'Another paired browser has this name.',
    submit: 'Pair this browser',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke this browser?',
    message: '{{name}} will get no more codes. You can pair it again later.',
    confirm: 'Revoke browser',
  },
  send: {
    action: 'Send to {{name}}',
    done: 'Sent. Open the Belfry extension within a minute.',
  },
  request: {
    title: 'Code request',
    asking: '{{name}} is asking for a code',
    open: 'Open',
    newSite: 'First code for this site. Check the address before you choose.',
    insecureSite: 'This site’s connection isn’t encrypted.',
    decline: 'Decline',
    sending: 'Sending…',
    sent: 'Code sent to {{name}}',
    offline: 'The request appears here as soon as Belfry is connected again.',
    endedTitle: 'This request has ended',
  },
  refusals: {
    plan_required: 'Browser Link needs Lite or Pro.',
    limit_reached: 'Your plan covers no more browsers. Revoke one first.',
    already_used: 'That QR code was already used. Open the extension and start pairing again.',
    not_paired: 'That browser is no longer paired.',
    inactive: 'Your current plan doesn’t cover that browser.',
    unverified:
      'This phone can’t send codes to a browser that was paired with another phone or before you signed out. Revoke it and pair it again.',
    request_ended:
      'The request was answered, cancelled or timed out. Ask again from the extension.',
  },
};
