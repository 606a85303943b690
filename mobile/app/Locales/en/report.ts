export const report = {
  title: 'Monthly report',
  preview: 'Preview',
  withEntries: 'Also list each entry, with its note',
  save: 'Save',
  share: 'Share',
  print: 'Print',
  saved: 'Saved as {{file}}',
};
