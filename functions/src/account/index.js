import { copyProfile } from './copyProfile.js';
import { deleteMyData } from './deleteMyData.js';
import { eraseClosedAccount, resumeAccountDeletions } from './deletionJobs.js';

export const functionDefinitions = { copyProfile, deleteMyData, eraseClosedAccount };

export const sweepTasks = [resumeAccountDeletions];
