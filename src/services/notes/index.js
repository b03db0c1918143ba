export function createNoteServices() {
  return {};
}
