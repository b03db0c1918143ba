import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import sharp from 'sharp';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../functions/domain/time.js';
import { getViewingReference } from '../../functions/src/viewings/documents.js';
import { getSamplePhoto } from './artwork/sampleMedia.js';
import { DEMO_QUESTIONS, getDemoPropertyId } from './demoHomes.js';
import { callAs, scheduleDemoViewing } from './viewingCalls.js';
import { waitForState } from './waitForState.js';

const VIDEO_FRAME_SIZE = { width: 720, height: 960 };

async function createVideoFrame({ adapters }, scene) {
  const bytes = await sharp(await getSamplePhoto(scene))
    .resize(VIDEO_FRAME_SIZE)
    .toBuffer();
  return adapters.fileSystem.writeTemporaryFile(bytes);
}

async function recordNotes({ services }, { home, viewing, notes }) {
  const { comments = [], screenshots = [], answers = {}, feedback } = notes;
  // The services stamp a note with the time since `startedAt`.
  const getViewingAt = (offsetSec) => ({
    ...viewing,
    startedAt: Date.now() - offsetSec * SECOND_MS,
  });

  for (const [offsetSec, category, sentiment, text] of comments) {
    await services.comments.postComment(getViewingAt(offsetSec), { category, sentiment, text });
  }
  for (const [offsetSec, roomTag] of screenshots) {
    const uri = await createVideoFrame(services, { home, roomTag });
    await services.screenshots.addScreenshot(getViewingAt(offsetSec), { uri, roomTag });
  }
  for (const question of DEMO_QUESTIONS.filter(({ id }) => id in answers)) {
    await services.responses.saveAnswer(viewing.id, question, answers[question.id]);
  }
  if (feedback) await services.responses.saveFeedback(viewing, feedback);

  await waitForState(services.outbox.unsent, ({ count }) => count === 0);
  await waitForState(services.uploadQueue, ({ uploads }) =>
    Object.values(uploads).every(
      ({ storageKey, status }) => status === 'uploaded' || !storageKey.includes(viewing.id),
    ),
  );
}

/** Each user has read up to their own last message. */
async function seedThread(context, users, { members, startsAt, messages }) {
  const { threadId } = await users.landlord.services.threads.openThread(members);
  for (const [offsetMin, senderName, body] of messages) {
    const { userId: senderId, services } = users[senderName];
    const createdAt = startsAt + offsetMin * MINUTE_MS;
    // Written as the server, because the rules let a phone send a message only at the present time.
    await context.firestore
      .collection('messages')
      .add({ threadId, senderId, body, createdAt: new Date(createdAt) });
    await services.threads.markThreadRead(threadId, createdAt);
  }
}

/** Plays one of PAST_VIEWINGS from invitation to End, with the server's clock set to its day. */
export async function seedPastViewing(context, users, pastViewing) {
  const { home, daysAgo, hour, durationMin, shownRooms, notes, threads } = pastViewing;
  const host = users.landlord;
  const tenants = Object.keys(notes)
    .map((name) => users[name])
    .filter((user) => user !== host);
  const startsAt = set(subDays(Date.now(), daysAgo), {
    hours: hour,
    minutes: 30,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
  const getContextAt = (now) => ({ ...context, getNow: () => now });

  const viewingId = await scheduleDemoViewing(getContextAt(startsAt - DAY_MS), {
    home,
    host,
    invitees: tenants,
    acceptingInvitees: tenants,
    time: { startsAt, durationMin: 30 },
  });
  for (const user of [host, ...tenants]) {
    await callAs(getContextAt(startsAt), user, 'getVideoToken', { viewingId });
  }
  const viewing = { id: viewingId, propertyId: getDemoPropertyId(home) };
  await Promise.all(
    Object.entries(notes).map(([name, userNotes]) =>
      recordNotes(users[name], { home, viewing, notes: userNotes }),
    ),
  );
  const hostPresence = getViewingReference(context, viewingId)
    .collection('presence')
    .doc(host.userId);
  await hostPresence.set({ shownRooms });
  await callAs(getContextAt(startsAt + durationMin * MINUTE_MS), host, 'endViewing', { viewingId });

  for (const [tenantName, messages] of Object.entries(threads)) {
    const members = {
      propertyId: viewing.propertyId,
      landlordId: host.userId,
      tenantId: users[tenantName].userId,
    };
    await seedThread(context, users, { members, startsAt, messages });
  }
  await waitForState(
    host.services.reports.observeViewingReports(viewingId),
    ({ data = [] }) => data.filter(({ state }) => state === 'ready').length === tenants.length,
  );
}
