import { formatCount } from '../../../functions/domain/text.js';

export const propertyErrorMessages = {
  'photo-required': 'Add at least one photo',
  'property-deleted':
    'This property was deleted on another device. Discard the changes to clear it from this phone.',
  'property-save-refused':
    'We couldn’t save this property. Check in Settings that your role is Landlord, then try again.',
  'property-media-limit': ({ kind, excessCount }) =>
    `More files were added on another device. Remove ${formatCount(excessCount, kind)} to save.`,
};
