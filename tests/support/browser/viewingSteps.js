import { waitForMail } from '../mail.js';
import { getButton } from './buttons.js';

export function openViewingsTab(page) {
  return page.getByRole('tab', { name: 'Viewings' }).click();
}

async function pickValue(page, { buttonName, inputLabel, value }) {
  await getButton(page, buttonName).click();
  await page.getByLabel(inputLabel).fill(value);
  await getButton(page, 'Done').click();
  await page.getByLabel(inputLabel).waitFor({ state: 'detached' });
}

/** @param {{date: string, time: string}} start As `2027-03-20` and `18:00`. */
export async function pickStartTime(page, { date, time }) {
  await pickValue(page, { buttonName: /^Date,/, inputLabel: 'Viewing date', value: date });
  await pickValue(page, { buttonName: /^Start time,/, inputLabel: 'Viewing time', value: time });
}

/** Opens the invitation that was mailed to `email` in a new tab, and returns its link to the app. */
export async function readMailedAppLink(browserContext, email) {
  const mail = await waitForMail(email, { subject: 'Invitation to view' });
  const [, webLink] = mail.text.match(/Open invitation: (\S+)/);
  const page = await browserContext.newPage();
  await page.goto(webLink);
  const appLink = await page.getByRole('link', { name: 'Open in Porchlight' }).getAttribute('href');
  await page.close();
  return appLink;
}
