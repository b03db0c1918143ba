import { generateReport } from './generateReport.js';
import { recoverReports } from './recoverReports.js';
import { regenerateAfterAnswer } from './regenerateAfterAnswer.js';
import { regenerateAfterUpload } from './regenerateAfterUpload.js';
import { retryReport } from './retryReport.js';

export const functionDefinitions = {
  generateReport,
  regenerateAfterAnswer,
  regenerateAfterUpload,
  retryReport,
};

export const sweepTasks = [recoverReports];
