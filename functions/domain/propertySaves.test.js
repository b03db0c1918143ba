import { describe, expect, test } from '@jest/globals';
import {
  buildDraft,
  buildLocalItem,
  buildPropertyRecord,
  buildStoredPhotos,
} from '../../tests/fixtures/propertyDrafts.js';
import { insertItem, removeItem } from './propertyDrafts.js';
import { getSaveState, planSave } from './propertySaves.js';

const ACTIVE_SAVE = { status: 'active', error: null };

describe('planSave', () => {
  function planActiveSave(draft, { storedIds, storedStatus = 'active', uploads = {} }) {
    return planSave({
      draft: { ...draft, save: ACTIVE_SAVE },
      ownerId: 'user-1',
      storedProperty: buildPropertyRecord({ status: storedStatus }),
      storedMedia: buildStoredPhotos(storedIds),
      uploads,
    });
  }

  const listIds = (plan) => plan.mediaRecords.map((record) => record.id);

  test('describes a new file as the server stored it', () => {
    const item = buildLocalItem('new');
    const result = { mimeType: 'image/jpeg', sizeBytes: 640, pageCount: null };

    const plan = planActiveSave(insertItem(buildDraft({ photoIds: ['a'] }), item), {
      storedIds: ['a'],
      uploads: { [item.storageKey]: { result } },
    });

    expect(plan.mediaRecords[1]).toMatchObject({ id: 'new', order: 1, sizeBytes: 640 });
  });

  test('deletes a removed cover and makes the next photo the cover', () => {
    const draft = buildDraft({ photoIds: ['a', 'b'] });

    const plan = planActiveSave(removeItem(draft, draft.items[0]), { storedIds: ['a', 'b'] });

    expect(plan.deletedMediaIds).toEqual(['a']);
    expect(plan.propertyFields).toMatchObject({ coverMediaId: 'b', photoCount: 1 });
  });

  test('keeps a photo that another device added', () => {
    const plan = planActiveSave(buildDraft({ photoIds: ['a'] }), { storedIds: ['other', 'a'] });

    expect(listIds(plan)).toEqual(['a', 'other']);
  });

  test('leaves out a photo that another device deleted', () => {
    const plan = planActiveSave(buildDraft({ photoIds: ['a', 'b'] }), { storedIds: ['b'] });

    expect(listIds(plan)).toEqual(['b']);
  });

  test('does not relist a property that was archived during the edit', () => {
    const plan = planActiveSave(buildDraft({ photoIds: ['a'] }), {
      storedIds: ['a'],
      storedStatus: 'archived',
    });

    expect(plan.propertyFields.status).toBe('archived');
  });

  test('refuses to leave an active property without a photo', () => {
    const draft = buildDraft({ photoIds: ['a', 'b'] });

    expect(() => planActiveSave(removeItem(draft, draft.items[0]), { storedIds: ['a'] })).toThrow(
      expect.objectContaining({ code: 'photo-required' }),
    );
  });

  test('refuses when two devices together exceed the photo limit', () => {
    const photoIds = [...'abcdefghijklmnopqrst'];

    expect(() =>
      planActiveSave(buildDraft({ photoIds }), { storedIds: [...photoIds, 'u'] }),
    ).toThrow(expect.objectContaining({ details: { kind: 'photo', excessCount: 1 } }));
  });
});

describe('getSaveState', () => {
  const items = [buildLocalItem('small', 'photo', 100), buildLocalItem('large', 'photo', 300)];
  const UPLOADED = { status: 'uploaded' };
  const HALF_UPLOADED = { status: 'uploading', progress: 0.5 };
  const FAILED = { status: 'failed', error: { isPermanent: false } };
  const REFUSED = { status: 'failed', error: { isPermanent: true } };

  function getState([smallUpload, largeUpload], { save = ACTIVE_SAVE, isOnline = true } = {}) {
    const uploads = { [items[0].storageKey]: smallUpload, [items[1].storageKey]: largeUpload };
    return getSaveState({ draft: { items, save }, uploads, isOnline });
  }

  test.each([
    ['unsaved', 'without a save', [], { save: null }],
    ['offline', 'without a connection', [], { isOnline: false }],
    ['uploading', 'before the files are queued', [], {}],
    ['uploading', 'while one file continues after a failure', [FAILED, HALF_UPLOADED], {}],
    ['failed', 'when only failed files remain', [FAILED, UPLOADED], {}],
    ['committing', 'when every file is uploaded', [UPLOADED, UPLOADED], {}],
    ['failed', 'after a refused commit', [UPLOADED, UPLOADED], { save: { error: { code: 'x' } } }],
  ])('is %s %s', (expectedPhase, _, uploads, options) => {
    expect(getState(uploads, options).phase).toBe(expectedPhase);
  });

  test('weights the progress by bytes', () => {
    expect(getState([UPLOADED, HALF_UPLOADED]).progress).toBe(0.625);
  });

  test.each([
    [true, 'temporary', FAILED],
    [false, 'permanent', REFUSED],
  ])('has canRetry %s after a %s failure', (expectedCanRetry, _, upload) => {
    expect(getState([upload, UPLOADED]).canRetry).toBe(expectedCanRetry);
  });
});
