import { getSampleFloorplanPdf, getSamplePhoto } from '../../dev/seed/artwork/sampleMedia.js';
import { COMMENT_MAX_LENGTH } from '../../functions/domain/notes.js';
import { normalizeQuestions, SUGGESTED_QUESTIONS } from '../../functions/domain/questionnaires.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { createCallViewing } from '../fixtures/call.js';
import { createComment } from '../fixtures/notes.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { joinCall, removeCamera, waitForVideo } from '../support/browser/calls.js';
import { captureScreen, captureWithText, scrollTo } from '../support/browser/captureScreen.js';
import { COMMIT_REQUESTS, openPanel, postComment } from '../support/browser/noteSteps.js';
import { expect, test } from '../support/browser/test.js';

const QUESTIONS = normalizeQuestions(
  [0, 7, 5, 6].map((index) => ({ ...SUGGESTED_QUESTIONS[index], id: `question-${index}` })),
);

async function joinMewsViewing(server, openPhone, questions) {
  async function createProperty(ownerId) {
    const photos = await Promise.all(
      ['livingRoom', 'kitchen', 'mainBedroom'].map(async (roomTag) => ({
        roomTag,
        bytes: await getSamplePhoto({ home: 'mews', roomTag }),
      })),
    );
    const floorplans = [{ name: 'Ground floor.pdf', bytes: await getSampleFloorplanPdf() }];
    return createActiveProperty(server, { ownerId, photos, floorplans });
  }
  const call = await createCallViewing(server, { createProperty, questions });
  const [host, tenant] = await Promise.all(
    [call.host, ...call.tenants].map((user) => openPhone(user, { preparePage: removeCamera })),
  );
  await Promise.all([joinCall(host), joinCall(tenant)]);
  await waitForVideo(tenant.page, 'Imogen’s camera');
  return { viewing: call.viewing, host, tenant };
}

const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('comments, rating, questions and property', async ({ server, openPhone }) => {
  const { viewing, host, tenant } = await joinMewsViewing(server, openPhone, QUESTIONS);
  const { page } = tenant;
  await openPanel(page);
  await captureWithText(page, 'No comments yet', 'notes-comments-empty');

  await page.getByRole('radio', { name: 'Thumbs up' }).click();
  await postComment(page, 'Worktop is worn beside the sink', { sentiment: 'Concern' });
  await expect(host.page.getByText('Worktop is worn beside the sink')).toBeVisible();
  await createComment(server, {
    viewingId: viewing.id,
    authorId: viewing.hostId,
    sentiment: 'neutral',
    text: 'It’s being replaced this month',
  });
  await captureWithText(host.page, 'It’s being replaced this month', 'notes-overlay-host');
  await page.getByRole('radio', { name: 'Positive' }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Room for a six-seat table');
  await captureWithText(page, 'It’s being replaced this month', 'notes-comments');
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Loved the courtyard.');
  await captureWithText(page, 'A note on your rating', 'notes-rating-note');
  await pressButton(page, 'Save note');

  await selectTab(page, 'Questions');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await captureWithText(page, /^Saved$/, 'notes-questions');
  await page.getByRole('textbox', { name: /like changed/ }).fill('A new worktop, please');
  await expect(page.getByText(/^Saved$/)).toHaveCount(2);
  await captureScreen(page, 'notes-questions-typing');
  await selectTab(page, 'Property');
  await captureWithText(page, 'Floorplans', 'notes-property');
  await pressButton(page, 'Close panel');
  await captureWithText(page, 'It’s being replaced this month', 'notes-overlay-tenant');

  await openPanel(host.page);
  await postComment(host.page, 'A long remark. '.repeat(40).slice(0, COMMENT_MAX_LENGTH));
  await host.page.getByRole('textbox', { name: 'Your comment' }).fill('Too long. '.repeat(51));
  await captureWithText(host.page, '10 over', 'notes-comments-host-longest');
});

test('screenshots and unsent notes', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(COMMIT_REQUESTS);
  allowFailedRequests(/uploadMedia/);
  const { viewing, host, tenant } = await joinMewsViewing(server, openPhone, []);
  const { page } = tenant;
  await host.page.getByRole('radio', { name: 'Kitchen' }).click();
  await openPanel(page);
  await selectTab(page, 'Questions');
  await captureWithText(page, 'No questions for this home', 'notes-questions-empty');
  await selectTab(page, 'Captures');
  await captureWithText(page, 'No screenshots yet', 'notes-captures-empty');

  await pressButton(page, 'Screenshot');
  await captureWithText(page, 'Keep “Kitchen”', 'notes-tag-sheet');
  await pressButton(page, 'Keep “Kitchen”');
  await pressButton(page, /, Kitchen$/);
  await captureWithText(page, 'Save to Photos', 'notes-viewer');
  await pressButton(page, 'Change room');
  await captureWithText(page, 'Balcony', 'notes-viewer-rooms');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete screenshot');
  await captureWithText(page, 'Delete this screenshot?', 'notes-viewer-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await page.route(/documents:commit|uploadMedia/, (route) => route.abort());
  await pressButton(page, 'Screenshot');
  await page.getByRole('radio', { name: 'Garden' }).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await selectTab(page, 'Comments');
  await postComment(page, 'Some traffic in the front bedroom', {
    category: 'Noise',
    sentiment: 'Concern',
  });
  await expect(page.getByText('Not sent')).toHaveCount(2);
  await captureScreen(page, 'notes-comments-failed');
  await selectTab(page, 'Captures');
  await captureWithText(page, 'Garden', 'notes-captures');
  await pressButton(page, /Garden, Not sent$/);
  await captureWithText(page, /only on this phone/, 'notes-viewer-failed');

  await finishViewing(server, viewing.id);
  await captureScreen(page, 'notes-unsent', scrollTo(getButton(page, 'Send as message')));
});
