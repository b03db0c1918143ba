import { describe, expect, test } from '@jest/globals';
import { getReportId } from '../../functions/domain/reports.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { notifyReportReady } from '../../functions/src/notifications/triggers.js';
import { requestReportRegeneration } from '../../functions/src/reports/queueReports.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { runPendingReports } from '../fixtures/account.js';
import { createFeedback } from '../fixtures/notes.js';
import { createViewing } from '../fixtures/viewings.js';
import { listMail } from '../support/mail.js';
import { createTestUser } from '../support/users.js';
import {
  createUsers,
  disableSetting,
  listSubjects,
  runSweepAfter,
  runWithTrigger,
} from '../fixtures/notifications.js';

describe('a ready report', () => {
  function generateReport(context, reportId) {
    return runWithTrigger(context, notifyReportReady, `reports/${reportId}`, () =>
      runPendingReports(context),
    );
  }

  async function endViewing({ context, landlord, tenant }, otherTenantIds = []) {
    const tenantId = tenant.userId;
    const tenantIds = [tenantId, ...otherTenantIds];
    const { id: viewingId, propertyId } = await createViewing(context, {
      hostId: landlord.userId,
      tenantIds,
      status: 'live',
    });
    await createFeedback(context, { viewingId, tenantId, propertyId, rating: 4 });
    await finishViewing(context, viewingId);
    const reportId = getReportId(viewingId, tenantId);
    await generateReport(context, reportId);
    return reportId;
  }

  test('is e-mailed to its tenant with their rating', async () => {
    const users = await createUsers();

    await endViewing(users);

    const [mail] = await listMail(users.tenant.email);
    expect(mail.text).toContain('Your rating: 4 out of 5');
  });

  test('is not announced again when it is regenerated', async () => {
    const users = await createUsers();
    const reportId = await endViewing(users);

    await requestReportRegeneration(users.context, reportId);
    await generateReport(users.context, reportId);

    expect(await listSubjects(users.tenant)).toHaveLength(1);
  });

  test('is not e-mailed to a tenant who has turned it off', async () => {
    const users = await createUsers();
    await disableSetting(users.context, users.tenant, 'reportReady');

    await endViewing(users);

    expect(await listSubjects(users.tenant)).toEqual([]);
  });

  test('reaches the host in one e-mail with the viewing’s other reports', async () => {
    const users = await createUsers();
    const otherTenant = await createTestUser(users.context, { role: 'tenant' });
    await endViewing(users, [otherTenant.userId]);

    await runSweepAfter(users.context, MINUTE_MS);

    expect(await listSubjects(users.landlord)).toEqual([expect.stringMatching(/^2 reports ready/)]);
  });
});
