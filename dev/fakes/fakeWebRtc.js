class FakeTrack extends EventTarget {
  enabled = true;
  isReleased = false;

  constructor(kind, settings = {}) {
    super();
    this.kind = kind;
    this.settings = settings;
  }

  getSettings = () => this.settings;

  async applyConstraints(constraints) {
    this.settings = constraints;
  }
}

function createStream(tracks) {
  return { getTracks: () => tracks };
}

function createTransceiver(kind) {
  const parameters = { encodings: [{}] };
  const sender = {
    track: null,
    getParameters: () => parameters,
    async setParameters() {},
    async replaceTrack(track) {
      sender.track = track;
    },
  };
  return { sender, receiver: { track: new FakeTrack(kind) } };
}

/** Negotiates like an RTCPeerConnection, with the list of track kinds as its SDP. */
export class FakePeerConnection extends EventTarget {
  transceivers = [];
  addedCandidates = [];
  iceRestartCount = 0;
  connectionState = 'new';

  constructor(configuration) {
    super();
    this.configuration = configuration;
  }

  emit = (type, fields) => this.dispatchEvent(Object.assign(new Event(type), fields));
  getTransceivers = () => this.transceivers;
  addTransceiver = (kind) => this.transceivers.push(createTransceiver(kind));
  addIceCandidate = async (candidate) => this.addedCandidates.push(candidate);
  getSdp = () => this.transceivers.map(({ receiver }) => receiver.track.kind).join(',');
  createAnswer = async () => ({ type: 'answer', sdp: this.getSdp() });

  async createOffer({ iceRestart }) {
    if (iceRestart) this.iceRestartCount += 1;
    return { type: 'offer', sdp: this.getSdp() };
  }

  async setLocalDescription(description) {
    this.localDescription = description;
    if (description.type === 'answer') this.setConnectionState('connected');
  }

  async setRemoteDescription(description) {
    if (this.transceivers.length === 0) description.sdp.split(',').forEach(this.addTransceiver);
    if (!this.remoteDescription) {
      this.transceivers.forEach(({ receiver }) => this.emit('track', receiver));
    }
    this.remoteDescription = description;
    if (description.type === 'answer') this.setConnectionState('connected');
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.emit('connectionstatechange');
  }

  close() {
    this.connectionState = 'closed';
  }
}

/**
 * The call adapters for Node. `device` records what they did, and its `permissions` and
 * `busyKinds` may be changed at any time.
 */
export function createFakeWebRtc() {
  const device = {
    permissions: { camera: 'granted', microphone: 'granted' },
    busyKinds: [],
    connections: [],
    tracks: [],
    isAwake: false,
    isCallAudioActive: false,
    listOpenTracks: () => device.tracks.filter((track) => !track.isReleased),
  };
  const readPermission = async (deviceName) => device.permissions[deviceName];

  const adapters = {
    createPeerConnection(configuration) {
      device.connections.push(new FakePeerConnection(configuration));
      return device.connections.at(-1);
    },
    async getUserMedia({ video }) {
      const track = new FakeTrack(video ? 'video' : 'audio', video);
      if (device.busyKinds.includes(track.kind)) {
        throw new Error(`The ${track.kind} device is busy`);
      }
      device.tracks.push(track);
      return createStream([track]);
    },
    createMediaStream: createStream,
    releaseStream: (stream) => Object.assign(stream.getTracks()[0], { isReleased: true }),
    getMediaPermission: readPermission,
    requestMediaPermission: readPermission,
    startCallAudio: () => Object.assign(device, { isCallAudioActive: true }),
    stopCallAudio: () => Object.assign(device, { isCallAudioActive: false }),
    setKeepAwake: (isAwake) => Object.assign(device, { isAwake }),
  };
  return { adapters, device };
}
