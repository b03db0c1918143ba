export async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** From the profile editor, picks a photo and leaves the crop screen open. */
export async function chooseProfilePhoto(page, buffer) {
  await page.getByRole('button', { name: /^(Add a|Change) photo$/ }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
}

export async function fillDeletionSheet(page, password) {
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByLabel('Password', { exact: true }).fill(password);
}
