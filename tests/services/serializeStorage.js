/** Every key and value in a test device's storage, as one text to search. */
export function serializeStorage(device) {
  return [...device.storageEntries].flat().join('\n');
}
