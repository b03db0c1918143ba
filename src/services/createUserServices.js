import { createAccountServices } from './account/index.js';
import { createCallServices } from './call/index.js';
import { createQueryCache } from './core/queryCache.js';
import { createScopedStorage } from './core/scopedStorage.js';
import { createMediaServices } from './media/index.js';
import { createMessageServices } from './messages/index.js';
import { createNoteServices } from './notes/index.js';
import { createOutboxServices } from './outbox/index.js';
import { createPropertyServices } from './properties/index.js';
import { createQuestionnaireServices } from './questionnaires/index.js';
import { createReportServices } from './reports/index.js';
import { createProfileService } from './users/profile.js';
import { createViewingServices } from './viewings/index.js';

/** Each factory receives the dependencies and the services of the factories before it. */
const AREA_FACTORIES = [
  createMediaServices,
  createOutboxServices,
  createPropertyServices,
  createQuestionnaireServices,
  createViewingServices,
  createCallServices,
  createNoteServices,
  createMessageServices,
  createReportServices,
  createAccountServices,
];

/**
 * Builds one user's services. A service may implement any of `start()`, `stop()`,
 * `clearDeviceData()` (for what it keeps outside `storage`) and `unsent`, a store of `{ count }`.
 */
export function createUserServices(appDependencies, userId) {
  const storage = createScopedStorage(appDependencies.adapters.asyncStorage, userId);
  const queryCache = createQueryCache({ storage, network: appDependencies.network });
  const dependencies = { ...appDependencies, userId, storage, queryCache };

  const services = { profile: createProfileService(dependencies) };
  for (const createAreaServices of AREA_FACTORIES) {
    Object.assign(services, createAreaServices({ ...dependencies, ...services }));
  }
  const serviceList = Object.values(services);

  return {
    ...services,
    unsentStores: serviceList.flatMap((service) => service.unsent ?? []),

    start() {
      serviceList.forEach((service) => service.start?.());
    },

    stop() {
      serviceList.forEach((service) => service.stop?.());
      queryCache.stop();
    },

    async clearDeviceData() {
      await Promise.all([
        storage.destroy(),
        ...serviceList.map((service) => service.clearDeviceData?.()),
      ]);
    },
  };
}
