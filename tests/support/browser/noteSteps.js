export const COMMIT_REQUESTS = /documents:commit/;

export function openPanel(page) {
  return page.getByRole('button', { name: 'Comment', exact: true }).click();
}

/** Posts from the open panel. `category` and `sentiment` are the labels that the user sees. */
export async function postComment(page, text, { category, sentiment } = {}) {
  if (sentiment) await page.getByRole('radio', { name: sentiment }).click();
  if (category)
    await page.getByRole('combobox', { name: 'Category' }).selectOption({ label: category });
  await page.getByRole('textbox', { name: 'Your comment' }).fill(text);
  await page.getByRole('button', { name: 'Post comment' }).click();
}

/** Opens the thread whose row names `personName`, from Home. */
export async function openThread(page, personName) {
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${personName},`) }).click();
}

export async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Your message' }).fill(body);
  await page.getByRole('button', { name: 'Send message' }).click();
}
