import { deleteProperty } from './deleteProperty.js';
import { removeDeletedMediaFile } from './removeDeletedMediaFile.js';

export const functionDefinitions = { deleteProperty, removeDeletedMediaFile };
