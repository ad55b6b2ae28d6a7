export const storage = {
  loading: 'Opening your data',
  retry: 'Retry',
  saveFailed: 'Could not save, try again',
  saveFailedAgain: 'Check that your phone has free space',
  failures: {
    timedOut: {
      title: 'This is taking longer than usual',
      message: 'Tideline is still opening your data. You can wait, or try again.',
    },
    unreadable: {
      title: 'Could not open your data',
      message: 'Nothing has been changed. If trying again does not help, restart your phone.',
    },
    lockUnreadable: {
      title: 'Could not check the app lock',
      message:
        'Your data stays closed until the lock can be checked. If trying again does not help, restart your phone.',
    },
    corrupt: {
      title: 'Your saved data is damaged',
      message:
        'Import a CSV export to get your plan back, or start empty. The damaged data is set aside on this phone, not overwritten.',
    },
    newerVersion: {
      title: 'Update Tideline to continue',
      message:
        'Your data was saved by a newer version of Tideline. It has not been changed, and will open once you update.',
    },
  },
  importCsv: 'Import a CSV file',
  startEmpty: 'Start empty',
  erase: {
    action: 'Erase all data',
    confirm: 'Erase everything',
    title: 'Erase all data?',
    message:
      'This deletes everything in Tideline from this phone, and turns off the app lock. It cannot be undone.',
    acknowledgement: 'I understand that this cannot be undone',
    done: 'All data erased',
    failed: 'Could not erase your data, try again',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your data is still here, and you can export a copy.',
    export: 'Export CSV',
    restart: 'Back to Forecast',
  },
} as const;
