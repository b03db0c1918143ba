import { createEmptyDraft, listItems, updateItem } from '../../functions/domain/propertyDrafts.js';
import {
  getSampleFloorplanImage,
  getSampleFloorplanPdf,
  getSamplePhoto,
} from './artwork/sampleMedia.js';
import { DEMO_QUESTIONS, getDemoPropertyId } from './demoHomes.js';
import { waitForState } from './waitForState.js';

async function loadFloorplanFile({ type, name }) {
  return type === 'pdf'
    ? { name: `${name}.pdf`, bytes: await getSampleFloorplanPdf() }
    : { name: `${name}.jpg`, bytes: await getSampleFloorplanImage() };
}

async function addFiles({ adapters, propertyDrafts }, propertyId, { kind, source, files }) {
  adapters.filePicker.setSelection(files);
  await propertyDrafts.pickFiles(propertyId, { kind, source });
  const [error] = propertyDrafts.getState().imports[propertyId].errors;
  if (error) throw error;
}

function tagPhotos(draft, roomTags) {
  return listItems(draft, 'photo').reduce(
    (taggedDraft, photo, index) => updateItem(taggedDraft, photo.id, { roomTag: roomTags[index] }),
    draft,
  );
}

/** Creates one of DEMO_HOMES with the same service calls as the property editor. */
export async function seedProperty(services, { home, status, roomTags, floorplan, values }) {
  const { propertyDrafts, questionnaires } = services;
  const propertyId = getDemoPropertyId(home);
  const [floorplanFile, ...photoFiles] = await Promise.all([
    loadFloorplanFile(floorplan),
    ...roomTags.map(async (roomTag) => ({
      name: `${roomTag}.jpg`,
      bytes: await getSamplePhoto({ home, roomTag }),
    })),
  ]);

  const draft = createEmptyDraft({ propertyId, currencyCode: 'GBP' });
  await propertyDrafts.openDraft(draft);
  await propertyDrafts.setValues(propertyId, { ...draft.values, ...values });
  await addFiles(services, propertyId, { kind: 'photo', source: 'library', files: photoFiles });
  await addFiles(services, propertyId, {
    kind: 'floorplan',
    source: 'documents',
    files: [floorplanFile],
  });
  await propertyDrafts.updateDraft(propertyId, (current) => tagPhotos(current, roomTags));
  await propertyDrafts.saveDraft(propertyId, status);
  await waitForState(propertyDrafts, ({ lastSave }) => lastSave?.propertyId === propertyId);

  await questionnaires.saveQuestions(propertyId, DEMO_QUESTIONS);
}
