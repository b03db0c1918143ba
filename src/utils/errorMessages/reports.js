export const reportErrorMessages = {
  'report-data-unavailable': 'We couldn’t load the notes from this viewing.',
  'report-storage-unavailable': 'We couldn’t reach the storage for photos and PDFs.',
  'report-render-failed': 'Something went wrong while laying out the PDF.',
  'report-timed-out': 'Making the PDF took too long.',
  'save-cancelled': 'Not saved. Porchlight needs you to choose a folder and allow access to it.',
  'save-refused': 'We couldn’t save to that folder. Choose another one, or use Share.',
  'share-failed': 'We couldn’t open sharing. Try again, or use Download.',
};
