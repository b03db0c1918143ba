export function createNoteAdapters() {
  return {};
}
