import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../functions/domain/time.js';
import { createInviteToken } from '../../functions/src/viewings/inviteTokens.js';
import { createThread } from '../fixtures/notes.js';
import { PARTICIPANTS, SIGNED_IN } from './scenario.js';

const OWNER = ['owner'];
const OWNER_AND_TENANT = ['owner', 'tenant'];

const getTime = () => ({
  startsAt: Date.now() + 2 * DAY_MS,
  durationMin: 30,
  timeZone: 'Europe/London',
});
const getViewingInput = ({ viewingId }) => ({ viewingId });
const getTenantInviteInput = ({ getInvite }) => ({ inviteId: getInvite('tenant').id });

function createPreviewInput(context, invite) {
  return { inviteId: invite.id, token: createInviteToken(context, invite.id) };
}

/**
 * Each callable with a valid input that concerns the scenario, and who may make that call.
 * `status` is the viewing's, `scheduled` by default. `isRateLimited` marks a function that a caller
 * could repeat to send mail or store files without end.
 */
export const FUNCTION_ROWS = [
  { name: 'setRole', getInput: () => ({ role: 'tenant' }), allowed: SIGNED_IN },
  { name: 'deleteMyData', getInput: () => ({ confirmation: 'DELETE' }), allowed: SIGNED_IN },
  { name: 'deleteProperty', getInput: ({ propertyId }) => ({ propertyId }), allowed: OWNER },
  {
    name: 'scheduleViewing',
    getInput: ({ propertyId }) => ({
      viewingId: randomUUID(),
      propertyId,
      emails: ['new@example.test'],
      ...getTime(),
    }),
    allowed: OWNER,
    isRateLimited: true,
  },
  {
    name: 'rescheduleViewing',
    getInput: ({ viewingId }) => ({ viewingId, ...getTime() }),
    allowed: OWNER,
    isRateLimited: true,
  },
  { name: 'cancelViewing', getInput: getViewingInput, allowed: OWNER },
  {
    name: 'sendInvites',
    getInput: ({ viewingId }) => ({ viewingId, emails: ['new@example.test'] }),
    allowed: OWNER,
    isRateLimited: true,
  },
  { name: 'resendInvite', getInput: getTenantInviteInput, allowed: OWNER, isRateLimited: true },
  { name: 'revokeInvite', getInput: getTenantInviteInput, allowed: OWNER },
  {
    name: 'respondToInvite',
    variant: 'to an accepted invite',
    getInput: (scenario) => ({ ...getTenantInviteInput(scenario), status: 'declined' }),
    allowed: ['tenant'],
    isRateLimited: true,
  },
  {
    name: 'respondToInvite',
    variant: 'to the invite of an unverified address',
    getInput: ({ getInvite }) => ({ inviteId: getInvite('unverified').id, status: 'accepted' }),
    allowed: [],
  },
  {
    name: 'getInvitePreview',
    variant: 'with the token of the e-mailed link',
    getInput: ({ getInvite }, context) => createPreviewInput(context, getInvite('invitee')),
    allowed: ['invitee', 'signedOut'],
  },
  { name: 'getVideoToken', status: 'live', getInput: getViewingInput, allowed: PARTICIPANTS },
  { name: 'endViewing', status: 'live', getInput: getViewingInput, allowed: OWNER },
  {
    name: 'retryReport',
    status: 'ended',
    async getInput({ viewingId, tenantId, ownerId }, { firestore }) {
      const reportId = `${viewingId}_${tenantId}`;
      await firestore
        .doc(`reports/${reportId}`)
        .set({ tenantId, hostId: ownerId, state: 'failed' });
      return { reportId };
    },
    allowed: OWNER_AND_TENANT,
    isRateLimited: true,
  },
  {
    name: 'openThread',
    variant: 'with an accepted tenant',
    getInput: ({ propertyId, ownerId, tenantId }) => ({
      propertyId,
      landlordId: ownerId,
      tenantId,
    }),
    allowed: OWNER_AND_TENANT,
  },
  ...['stranger', 'unverified'].map((callerName) => ({
    name: 'openThread',
    variant: `with the ${callerName} user`,
    getInput: ({ propertyId, ownerId, users }) => ({
      propertyId,
      landlordId: ownerId,
      tenantId: users[callerName].userId,
    }),
    allowed: [],
  })),
  {
    name: 'reportUser',
    async getInput({ ownerId, tenantId }, context) {
      const thread = await createThread(context, { landlordId: ownerId, tenantId });
      return { threadId: thread.id, reason: 'spam', details: '' };
    },
    allowed: OWNER_AND_TENANT,
    isRateLimited: true,
  },
];

/** Functions that need no row here, with what decides their access. */
export const FUNCTIONS_WITHOUT_ROW = {
  uploadMedia: 'fileTable.js',
  signMediaUrls: 'fileTable.js',
  removeMedia: 'fileTable.js',
  getMedia: 'the signature that signMediaUrls issued',
  links: 'nothing: its pages are public and read no data',
};
