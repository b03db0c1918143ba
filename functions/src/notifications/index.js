import { sendDueNotifications } from './notificationQueue.js';
import { notifyInviteReply, notifyReportReady, notifyUnreadMessage } from './triggers.js';

export const functionDefinitions = { notifyInviteReply, notifyReportReady, notifyUnreadMessage };

export const sweepTasks = [sendDueNotifications];
