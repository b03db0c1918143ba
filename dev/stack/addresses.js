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
];

/** Derives every port and URL of one local stack. It runs in Node, the browser and on a phone. */
export function getAddresses({ basePort, host = LOOPBACK_HOST }) {
  const ports = Object.fromEntries(PORT_NAMES.map((name, index) => [name, basePort + index]));
  const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
  return {
    basePort,
    host,
    ports,
    previewUrl: `http://localhost:${ports.preview}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreUrl: `http://${host}:${ports.firestore}`,
    inboxUrl: `http://${LOOPBACK_HOST}:${ports.inbox}`,
    functionsUrl,
    linkOrigin: `${functionsUrl}/links`,
  };
}
