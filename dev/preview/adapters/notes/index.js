/** A browser has no photo library, so the image is downloaded. */
async function saveImageToPhotos(uri) {
  const response = await fetch(uri);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = 'Porchlight screenshot.jpg';
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createNoteAdapters() {
  return { saveImageToPhotos };
}
