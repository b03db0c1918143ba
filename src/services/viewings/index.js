import { createInviteService } from './invites.js';
import { createViewingService } from './viewings.js';

export function createViewingServices(dependencies) {
  return {
    viewings: createViewingService(dependencies),
    invites: createInviteService(dependencies),
  };
}
