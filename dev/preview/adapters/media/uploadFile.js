/** XMLHttpRequest, because `fetch` reports no upload progress. */
export async function uploadFile({ url, uri, headers, onProgress, signal }) {
  const blob = await (await fetch(uri)).blob();
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ bytesSent: loaded, totalBytes: total });
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} received no response`));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}
