import { createPropertyService } from './properties.js';

export function createPropertyServices(dependencies) {
  return { properties: createPropertyService(dependencies) };
}
