export const sync = {
  title: 'Needs attention',
  firstSync: 'Getting your calendar and money…',
  waitingForServer: 'Waiting for the server',
  startFailed: {
    title: 'The app could not start',
    hint: 'Check that this device has free storage, and allows the app to use it.',
  },
  status: {
    upToDate: 'Everything is saved',
    offline: 'Offline',
    stalled: 'Not syncing',
    unsent_one: '{{count}} change unsent',
    unsent_other: '{{count}} changes unsent',
    refused_one: '{{count}} needs attention',
    refused_other: '{{count}} need attention',
    fetching: 'Loading history, {{rows}} to go',
  },
  storage: {
    full: {
      title: 'Storage is full',
      message:
        'This device has no room for all of your data. Free some storage. Unsent changes are kept.',
    },
    damaged: {
      title: 'Saved data was damaged',
      message:
        'Part of what this device had stored could not be read. Your account’s data is fetched again from the server.',
    },
  },
  keptOnDevice:
    'You can keep working. Changes stay on this device and are sent when the server answers.',
  syncNow: 'Sync now',
  empty: {
    title: 'Nothing needs attention',
    hint: 'If the server refuses a change that you made offline, it waits for you here.',
  },
  refusedIntro: 'The server refused these changes, so they are not in your calendar or totals.',
  waitingToSend: 'Waiting to be sent',
  dependents_one: '{{count}} later change is waiting for this one.',
  dependents_other: '{{count}} later changes are waiting for this one.',
  fix: 'Fix',
  keepMine: 'Keep mine',
  discard: 'Discard',
  discardQuestion: 'Discard this change?',
  discardAlone: 'It will not be saved anywhere.',
  discardWith_one: '{{count}} later change that depends on it is discarded too.',
  discardWith_other: '{{count}} later changes that depend on it are discarded too.',
  queuedAgain: 'The change was saved and is being sent.',
  subjects: {
    activity: 'Activity',
    activityType: 'Activity type',
    transaction: 'Transaction',
    category: 'Category',
    bill: 'Bill',
    profile: 'Settings',
    place: 'Address',
    other: 'Record',
  },
  verbs: {
    done: 'Marked done',
    notDone: 'Marked not done',
    create: 'New',
    delete: 'Deletion',
    change: 'Change',
  },
};
