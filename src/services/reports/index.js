import { createReportService } from './reports.js';

export function createReportServices(dependencies) {
  return { reports: createReportService(dependencies) };
}
