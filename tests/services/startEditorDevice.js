import { createActiveProperty } from '../fixtures/properties.js';
import { openEditor, readListing } from '../fixtures/propertyEditor.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';

/**
 * A landlord's device with the draft of a new property open.
 * @param {object} [options]
 * @param {object} [options.storedProperty] Options of `createActiveProperty`, to edit it instead.
 * @param {object} [options.adapters]
 */
export async function startEditorDevice(context, { storedProperty, adapters } = {}) {
  const landlord = await createTestUser(context);
  const ownerId = landlord.userId;
  const device = await startTestDevice(landlord, { adapters });
  const property =
    storedProperty && (await createActiveProperty(context, { ownerId, ...storedProperty }));
  const editor = await openEditor(device, property);
  const getListing = () => readListing(context, { ownerId, propertyId: editor.propertyId });
  return { landlord, device, editor, property, getListing };
}
