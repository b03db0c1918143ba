const TIMEOUT_MS = 180_000;

/** Resolves once the state of a store or LiveQuery satisfies `isExpected`. */
export function waitForState(store, isExpected) {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState);
    const timeout = setTimeout(() => {
      unsubscribe();
      const state = JSON.stringify(store.getState());
      reject(new Error(`${isExpected} was not satisfied in ${TIMEOUT_MS} ms by ${state}`));
    }, TIMEOUT_MS);

    function checkState() {
      if (!isExpected(store.getState())) return;
      clearTimeout(timeout);
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
