import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import { getReportId } from '../../functions/domain/reports.js';
import { getUserPrefix } from '../../functions/domain/storageKeys.js';
import {
  DELETION_RETRY_DELAY_MS,
  MARKER_RETENTION_MS,
  resumeAccountDeletions,
} from '../../functions/src/account/deletionJobs.js';
import { getRecord, listRecords } from '../../functions/src/core/documents.js';
import { retryInviteMail } from '../../functions/src/viewings/mail/deliverInviteMail.js';
import { createFullHistory, runPendingReports } from '../fixtures/account.js';
import { createConversation } from '../fixtures/conversation.js';
import { listUserObjectKeys } from '../fixtures/media.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { listMail } from '../support/mail.js';
import { listAllDocuments, readObjectText, searchData } from '../support/searchData.js';

jest.setTimeout(180_000);

const OWNER_FIELDS = ['ownerId', 'authorId', 'senderId'];

async function createScenario() {
  const context = createTestContext({ isIsolated: true });
  const getStoredRecord = (path) => getRecord(context.firestore.doc(path));
  return { context, getStoredRecord, ...(await createFullHistory(context)) };
}

function requestDeletion(context, user) {
  return callHandler(context, user, 'deleteMyData', { confirmation: 'DELETE' });
}

/** An isolated project has no triggers, so this does the work of the sweep and of the triggers. */
async function runSweepAfter(context, delayMs = DELETION_RETRY_DELAY_MS) {
  context.setNow(context.getNow() + delayMs);
  await retryInviteMail(context);
  await resumeAccountDeletions(context);
  await runPendingReports(context);
}

function searchForUser(context, { userId, marker, email }) {
  return searchData(context, [marker, email, getUserPrefix(userId)]);
}

/** The documents and uploaded files that belong to `userId` alone. */
async function listOwnedData(context, { userId }) {
  const documents = (await listAllDocuments(context.firestore)).filter(
    ({ path, record }) =>
      path.startsWith(`users/${userId}`) ||
      OWNER_FIELDS.some((field) => record[field] === userId) ||
      (/^(answers|feedback)\//.test(path) && record.tenantId === userId),
  );
  const keys = await listUserObjectKeys(context, { userId });
  return { documents, keys: keys.filter((key) => !key.includes('/reports/')) };
}

/** A copy of `context` in which the first call to `context[service][method]` rejects. */
function injectFailure(context, { service, method }) {
  let callCount = 0;
  const failingService = Object.create(context[service]);
  failingService[method] = async (...parameters) => {
    callCount += 1;
    if (callCount === 1) throw new Error(`${service}.${method} was interrupted`);
    return context[service][method](...parameters);
  };
  return { ...context, [service]: failingService };
}

describe('after a landlord with a full history is deleted', () => {
  let scenario;
  let matchesBefore;
  let tenantDataBefore;

  beforeAll(async () => {
    scenario = await createScenario();
    const { context, landlord, tenant } = scenario;
    matchesBefore = await searchForUser(context, landlord);
    tenantDataBefore = await listOwnedData(context, tenant);
    await requestDeletion(context, landlord);
    await runSweepAfter(context);
  });

  test.each(['auth/', 'threads/', 'viewings/', 'invites/', '/photos/', '/reports/'])(
    'before the deletion, the search matched them in %s',
    (location) => {
      expect(matchesBefore).toContainEqual(expect.stringContaining(location));
    },
  );

  test('no document, file, PDF or account contains anything of theirs', async () => {
    expect(await searchForUser(scenario.context, scenario.landlord)).toEqual([]);
  });

  test('the tenant’s own documents and files are unchanged', async () => {
    expect(await listOwnedData(scenario.context, scenario.tenant)).toEqual(tenantDataBefore);
  });

  test.each(['endedViewing', 'liveViewing'])('the tenant has a new PDF of the %s', async (name) => {
    const { context, getStoredRecord, tenant } = scenario;
    const report = await getStoredRecord(
      `reports/${getReportId(scenario[name].id, tenant.userId)}`,
    );
    const pdfText = await readObjectText(context, report.pdfKey);

    expect(pdfText).toContain('Deleted user');
    expect(pdfText).toContain('Quixley comment');
    expect(pdfText).toContain('Quixley answer');
  });

  test('the thread shows them as "Deleted user"', async () => {
    const { landlord } = await scenario.getStoredRecord(`threads/${scenario.threadId}`);

    expect(landlord).toEqual({ displayName: 'Deleted user', avatarKey: null, isDeleted: true });
  });

  test('the thread previews the tenant’s last message', async () => {
    const { lastMessage } = await scenario.getStoredRecord(`threads/${scenario.threadId}`);

    expect(lastMessage.body).toBe('Quixley message');
  });

  test('the cancellation e-mail still names the property', async () => {
    const subjects = (await listMail(scenario.unansweredEmail)).map((mail) => mail.subject);

    expect(subjects).toEqual(['Viewing cancelled: Zorblat House']);
  });

  test('the address of an invitee who never answered is gone', async () => {
    expect(await searchData(scenario.context, [scenario.unansweredEmail])).toEqual([]);
  });
});

describe('after a tenant with a full history is deleted', () => {
  let scenario;
  let ownedDataBefore;

  const listOthersData = ({ context, landlord, otherTenant }) =>
    Promise.all([landlord, otherTenant].map((user) => listOwnedData(context, user)));

  beforeAll(async () => {
    scenario = await createScenario();
    ownedDataBefore = await listOthersData(scenario);
    await requestDeletion(scenario.context, scenario.tenant);
    await runSweepAfter(scenario.context);
  });

  test('no document, file, PDF or account contains anything of theirs', async () => {
    expect(await searchForUser(scenario.context, scenario.tenant)).toEqual([]);
  });

  test('the landlord’s and the other tenant’s documents and files are unchanged', async () => {
    expect(await listOthersData(scenario)).toEqual(ownedDataBefore);
  });

  test('only the other tenant’s report remains', async () => {
    const reports = await listRecords(scenario.context.firestore.collection('reports'));

    expect(reports).toMatchObject([{ tenantId: scenario.otherTenant.userId, state: 'ready' }]);
  });

  test('the live viewing continues without them', async () => {
    const { getStoredRecord, liveViewing, landlord, tenant, otherTenant } = scenario;

    expect(await getStoredRecord(`viewings/${liveViewing.id}`)).toMatchObject({
      status: 'live',
      participantIds: [landlord.userId, otherTenant.userId],
      participants: { [tenant.userId]: { firstName: 'Deleted user', isDeleted: true } },
    });
  });

  test('their call session is deleted', async () => {
    const { getStoredRecord, liveViewing, tenant } = scenario;
    const sessionPath = `viewings/${liveViewing.id}/sessions/${tenant.userId}`;

    expect(await getStoredRecord(sessionPath)).toBeNull();
  });
});

test.each([
  { role: 'landlord', service: 'auth', method: 'updateUser' },
  { role: 'landlord', service: 'objectStore', method: 'removePrefix' },
  { role: 'tenant', service: 'objectStore', method: 'removePrefix' },
  { role: 'tenant', service: 'auth', method: 'deleteUser' },
])(
  'the sweep finishes a $role’s deletion that stopped at $method',
  async ({ role, ...failure }) => {
    const { context, [role]: user } = await createScenario();
    await requestDeletion(injectFailure(context, failure), user);
    await expect(runSweepAfter(injectFailure(context, failure))).rejects.toThrow(
      'operations failed',
    );
    expect(await searchForUser(context, user)).not.toEqual([]);

    // Viewings that the first sweep cancels keep their invites until the second has sent the e-mails.
    await runSweepAfter(context);
    await runSweepAfter(context);

    expect(await searchForUser(context, user)).toEqual([]);
  },
);

// Concurrent, because it mostly waits for the bulk writer's throttle.
test.concurrent('deletes a user who has 5,000 documents', async () => {
  const context = createTestContext({ isIsolated: true });
  const { tenant, thread } = await createConversation(context);
  const body = tenant.displayName;
  const messages = context.firestore.collection('messages');
  const fields = {
    threadId: thread.id,
    senderId: tenant.userId,
    body,
    createdAt: new Date(),
  };
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    const batch = context.firestore.batch();
    for (let index = 0; index < 500; index += 1) batch.create(messages.doc(), fields);
    await batch.commit();
  }

  await requestDeletion(context, tenant);
  await runSweepAfter(context);

  expect(await searchForUser(context, { ...tenant, marker: body })).toEqual([]);
});

test('nothing at all is left a day after everyone has been deleted', async () => {
  const { context, landlord, tenant, otherTenant } = await createScenario();

  for (const user of [tenant, landlord, otherTenant]) {
    await requestDeletion(context, user);
    await runSweepAfter(context);
  }
  await runSweepAfter(context, MARKER_RETENTION_MS);

  expect(await listAllDocuments(context.firestore)).toEqual([]);
  expect(await context.objectStore.listKeys('')).toEqual([]);
});
