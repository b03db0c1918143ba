import { beforeAll, expect, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();
const REPORT_PATH = 'reports/viewing_tenant';
const REPORT = { viewingId: 'viewing', tenantId: 'tenant', hostId: 'host', state: 'failed' };

beforeAll(() =>
  rules.seedDocuments({
    'users/tenant': { role: 'tenant' },
    'users/host': { role: 'landlord' },
    [REPORT_PATH]: REPORT,
    'reports/viewing_otherTenant': { ...REPORT, tenantId: 'otherTenant' },
  }),
);

function getReference(userId, path = REPORT_PATH) {
  return doc(rules.getFirestore(userId), path);
}

async function listReportIds(userId, ...constraints) {
  const reports = collection(rules.getFirestore(userId), 'reports');
  return (await getDocs(query(reports, ...constraints))).docs.map((snapshot) => snapshot.id);
}

test.each(['tenant', 'host'])('allows the %s to read a report', (userId) =>
  expectAllowed(getDoc(getReference(userId))),
);

test.each(['otherTenant', 'stranger', null])('denies a read by %p', (userId) =>
  expectDenied(getDoc(getReference(userId))),
);

test('lists only their own reports for a tenant', async () => {
  expect(await listReportIds('tenant', where('tenantId', '==', 'tenant'))).toEqual([
    'viewing_tenant',
  ]);
});

test("lists every tenant's report for the host", async () => {
  expect(await listReportIds('host', where('hostId', '==', 'host'))).toHaveLength(2);
});

test("denies a tenant the list of a viewing's reports", () =>
  expectDenied(listReportIds('tenant', where('viewingId', '==', 'viewing'))));

test.each(['tenant', 'host'])('denies a create by the %s', (userId) =>
  expectDenied(setDoc(getReference(userId, 'reports/other_tenant'), REPORT)),
);

test.each(['tenant', 'host'])('denies an update by the %s', (userId) =>
  expectDenied(updateDoc(getReference(userId), { state: 'pending' })),
);

test.each(['tenant', 'host'])('denies a delete by the %s', (userId) =>
  expectDenied(deleteDoc(getReference(userId))),
);
