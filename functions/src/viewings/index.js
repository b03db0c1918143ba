import { cancelViewing } from './cancelViewing.js';
import { endViewing } from './endViewing.js';
import { getInvitePreview } from './getInvitePreview.js';
import { getVideoToken } from './getVideoToken.js';
import { links } from './links/links.js';
import { deliverInviteMail, retryInviteMail } from './mail/deliverInviteMail.js';
import { syncPropertyViewings } from './propertyViewings.js';
import { rescheduleViewing } from './rescheduleViewing.js';
import { resendInvite } from './resendInvite.js';
import { respondToInvite } from './respondToInvite.js';
import { revokeInvite } from './revokeInvite.js';
import { scheduleViewing } from './scheduleViewing.js';
import { sendInvites } from './sendInvites.js';
import { cancelUnstartedViewings, endOverdueViewings } from './sweepViewings.js';

export const functionDefinitions = {
  scheduleViewing,
  rescheduleViewing,
  cancelViewing,
  sendInvites,
  resendInvite,
  revokeInvite,
  respondToInvite,
  getInvitePreview,
  getVideoToken,
  endViewing,
  deliverInviteMail,
  syncPropertyViewings,
  links,
};

export const sweepTasks = [endOverdueViewings, cancelUnstartedViewings, retryInviteMail];
