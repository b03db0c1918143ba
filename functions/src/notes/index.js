import { removeScreenshotFile } from './removeScreenshotFile.js';

export const functionDefinitions = { removeScreenshotFile };
