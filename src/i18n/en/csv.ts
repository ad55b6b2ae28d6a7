export const csv = {
  export: {
    title: 'Export your plan',
    message:
      'One CSV file holds everything, to keep as a backup or edit in a spreadsheet. Anyone who has the file can read it.',
    save: 'Save as a file',
    share: 'Share',
    preparing: 'Preparing your export…',
    done: { saveFile: 'Export saved', shareFile: 'Export shared' },
    failed: 'Could not export. Try again, or choose another place.',
  },
  refusal: {
    unreadable: 'This file could not be opened. If it is in cloud storage, download it first.',
    notUtf8: 'This file is not UTF-8 text. Save the file as CSV UTF-8, then try again.',
    fileTooLarge: 'This file is larger than the limit of 25 MB.',
    tooManyRows: 'This file has more than the limit of 200,000 rows.',
    tooManyColumns: 'Line {{line}} has more than the limit of 18,278 columns.',
    fieldTooLong:
      'Line {{line}}, column {{column}}, is over the limit of 10,000 characters in a field.',
    newerVersion:
      'This file is from a newer Tideline (formatVersion {{version}}, line {{line}}). Update the app, then try again.',
    emptyFile: 'This file is empty.',
    noHeader:
      'This file has no heading row with a “record” column. Tideline reads its own exports, not bank statements.',
    duplicateColumn: 'Line {{line}} has two columns called {{column}}. Remove one of them.',
    noRows: 'This file has headings but no rows.',
  },
  problem: {
    unclosedQuote: 'This opens a quotation mark and does not close it',
    extraCell:
      'This is past the last heading. Put quotation marks around text with a separator in it',
    unusedColumn: 'Leave this empty: {{recordName}} rows do not use this column',
    otherDecimalMark: 'This does not use the decimal mark chosen for the file',
    otherDayOrder: 'This has the day and month the other way round',
    ambiguousYear: 'Write the year with four digits',
    serialDate: 'This is a number. Format the column as dates, then save the file again',
    repeatedId: 'Line {{otherLine}} already has this id',
    repeatedSettings: 'Line {{otherLine}} already has the settings',
    dependsOnBadRow: 'This depends on line {{otherLine}}, which is skipped',
    conflictsWithPlan: 'Your plan already uses this id for something else',
  },
  question: {
    dayOrder: 'Does the day or the month come first?',
    decimalMark: 'Is the decimal mark a point or a comma?',
  },
  cell: 'Line {{line}}, column {{column}}',
  cellWithText: 'Line {{line}}, column {{column}}, “{{text}}”',
  unknownColumns: 'Columns that Tideline does not use are ignored: {{headings}}',
  noHeading: '(no heading)',
} as const;
