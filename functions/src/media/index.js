import { getMedia } from './getMedia.js';
import { removeMedia } from './removeMedia.js';
import { signMediaUrls } from './signMediaUrls.js';
import { removeOrphanedUploads } from './unreferencedFiles.js';
import { uploadMedia } from './uploadMedia.js';

export const functionDefinitions = { uploadMedia, signMediaUrls, getMedia, removeMedia };

export const sweepTasks = [removeOrphanedUploads];
