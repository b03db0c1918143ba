import { createReportFileService } from './reportFiles.js';
import { createReportService } from './reports.js';

export function createReportServices(dependencies) {
  return {
    reports: createReportService(dependencies),
    reportFiles: createReportFileService(dependencies),
  };
}
