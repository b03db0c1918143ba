import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../dev/node/memoryStorage.js';
import { createSimulatedDevice } from '../../dev/stack/simulatedDevice.js';
import { createScopedStorage } from '../../src/services/core/scopedStorage.js';
import { createUploadQueue } from '../../src/services/media/uploadQueue.js';

export function createLocalFile(id) {
  return { id, name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 400_155, width: 4, height: 3 };
}

/** Runs an upload queue on in-memory storage and a fake `mediaStore`, with device controls. */
export function startUploadQueue(mediaStore) {
  const storageEntries = new Map();
  const network = createStore(() => ({ isOnline: true, connectionCount: 0 }));
  const { adapters, controls } = createSimulatedDevice({ isOnline: true });
  let asyncStorage;

  function launchQueue() {
    asyncStorage = createMemoryStorage(storageEntries);
    const storage = createScopedStorage(asyncStorage, 'user');
    const queue = createUploadQueue({ adapters, storage, network, mediaStore });
    queue.start();
    return queue;
  }

  return {
    queue: launchQueue(),
    listStoredKeys: () => [...mediaStore.files.keys()],

    restart() {
      asyncStorage.close();
      this.queue.stop();
      this.queue = launchQueue();
    },
    setOnline(isOnline) {
      network.setState(({ connectionCount }) => ({
        isOnline,
        connectionCount: isOnline ? connectionCount + 1 : connectionCount,
      }));
    },
    setForeground: () => controls.setForeground(true),
  };
}
