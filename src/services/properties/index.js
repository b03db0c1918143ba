import { commitDraft } from './commitDraft.js';
import { createPropertyService } from './properties.js';
import { createPropertyDraftService } from './propertyDrafts.js';

export function createPropertyServices(dependencies) {
  return {
    properties: createPropertyService(dependencies),
    propertyDrafts: createPropertyDraftService({
      ...dependencies,
      commitDraft: (draft, uploads) => commitDraft(dependencies, draft, uploads),
    }),
  };
}
