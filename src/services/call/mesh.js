import { getHostVideoProfile, TENANT_VIDEO_PROFILE } from '../../../functions/domain/call.js';
import { createPeerLink } from './peerLink.js';

/**
 * Keeps one link to each other member of the call. Audio is a full mesh; video travels only
 * between the host and a tenant.
 * @param {object} options
 * @param {() => {audioTrack: object|null, videoTrack: object|null}} options.getLocalTracks
 * @param {() => void} options.onChange Called when the result of `listParticipants` changes.
 */
export function createMesh({ adapters, userId, token, channel, getLocalTracks, onChange }) {
  const isHost = userId === token.hostId;
  /** By session ID, so a member who rejoins gets a new link. */
  const links = new Map();
  let members = [];
  let signals = [];

  function getOutboundMedia() {
    const tenantCount = [...links.values()].filter(
      (link) => link.getState().status !== 'interrupted',
    ).length;
    const videoProfile = isHost ? getHostVideoProfile(tenantCount) : TENANT_VIDEO_PROFILE;
    return { ...getLocalTracks(), videoProfile };
  }

  function syncMedia() {
    links.forEach((link) => link.syncMedia());
  }

  function handleChange() {
    syncMedia();
    onChange();
  }

  function openLink(member) {
    const isHostLink = isHost || member.userId === token.hostId;
    const hasRelay = token.iceServers.length > 0;
    return createPeerLink({
      adapters,
      configuration: {
        iceServers: token.iceServers,
        // Through the relay, tenants do not learn each other's IP address.
        iceTransportPolicy: hasRelay && !isHostLink ? 'relay' : 'all',
        bundlePolicy: 'max-bundle',
      },
      isOfferer: isHostLink ? isHost : userId < member.userId,
      hasVideo: isHostLink,
      getOutboundMedia,
      sendSignal: (signal) => channel.sendSignal(member, signal),
      onChange: handleChange,
    });
  }

  function deliverSignals() {
    signals
      .filter((signal) => signal.recipientSessionId === token.sessionId)
      .forEach((signal) => {
        const sender = members.find((member) => member.userId === signal.senderId);
        if (sender?.sessionId !== signal.senderSessionId) return;
        links.get(sender.sessionId).receiveSignal(signal);
      });
  }

  return {
    syncMedia,

    setMembers(allMembers) {
      members = allMembers.filter((member) => member.userId !== userId);
      links.forEach((link, sessionId) => {
        if (members.some((member) => member.sessionId === sessionId)) return;
        link.close();
        links.delete(sessionId);
      });
      members
        .filter((member) => !links.has(member.sessionId))
        .forEach((member) => links.set(member.sessionId, openLink(member)));
      // A signal can arrive before its sender's session does.
      deliverSignals();
      handleChange();
    },

    setSignals(latestSignals) {
      signals = latestSignals;
      deliverSignals();
    },

    /** @returns {import('./callState.js').Participant[]} */
    listParticipants() {
      return members.map((member) => {
        const { status, videoStream } = links.get(member.sessionId).getState();
        return {
          userId: member.userId,
          isHost: member.userId === token.hostId,
          linkStatus: status,
          isMuted: member.isMuted,
          videoStream: member.isCameraOn ? videoStream : null,
        };
      });
    },

    handleNetworkChange() {
      links.forEach((link) => link.handleNetworkChange());
    },

    close() {
      links.forEach((link) => link.close());
      links.clear();
      members = [];
    },
  };
}
