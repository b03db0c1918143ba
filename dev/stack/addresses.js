export const PROJECT_ID = 'demo-porchlight';
export const LOCAL_API_KEY = 'local-api-key';
export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = [
  'preview',
  'auth',
  'firestore',
  'functions',
  'inbox',
  'smtp',
  'hub',
  'firestoreWebSocket',
  'eventarc',
  'tasks',
  'logging',
  'inspector',
  'device',
];

export function getBasePort(portName, port) {
  return port - PORT_NAMES.indexOf(portName);
}

/** Derives every port and URL of one local stack. It runs in Node, the browser and on a phone. */
export function getAddresses({ basePort, host = LOOPBACK_HOST }) {
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
  const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
  return {
    basePort,
    host,
    // A stack that a phone can reach must also stay reachable from this computer's browser.
    bindHost: host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
    ports,
    previewUrl: `http://localhost:${ports.preview}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    functionsUrl,
    linkOrigin: `${functionsUrl}/links`,
  };
}
