import { z } from 'zod';
import { CURRENCY_CODE_PATTERN } from './currencies.js';
import { FILE_NAME_MAX_LENGTH } from './media.js';
import { RENT_PERIODS, rentAmountSchema } from './rent.js';
import { createTextSchema } from './schemas.js';
import { formatCount } from './text.js';

export const TITLE_MIN_LENGTH = 3;
export const TITLE_MAX_LENGTH = 80;
export const ADDRESS_MAX_LENGTH = 200;
export const DESCRIPTION_MAX_LENGTH = 2000;
export const MAX_ROOM_COUNT = 20;

const roomCountSchema = z.int().min(0).max(MAX_ROOM_COUNT);

// A paste can carry line breaks into a one-line field.
const singleLineSchema = z.string().transform((text) => text.replace(/\s+/g, ' '));

/** Parses the editor's values into the stored details of a property. */
export const propertyDetailsSchema = z.object({
  title: singleLineSchema.pipe(
    createTextSchema({
      minLength: TITLE_MIN_LENGTH,
      maxLength: TITLE_MAX_LENGTH,
      tooShortMessage: `Enter a title of at least ${TITLE_MIN_LENGTH} characters`,
    }),
  ),
  addressText: singleLineSchema.pipe(createTextSchema({ maxLength: ADDRESS_MAX_LENGTH })),
  rentAmount: rentAmountSchema,
  currencyCode: z.string().regex(CURRENCY_CODE_PATTERN),
  rentPeriod: z.enum(RENT_PERIODS),
  bedrooms: roomCountSchema,
  bathrooms: roomCountSchema,
  description: createTextSchema({ maxLength: DESCRIPTION_MAX_LENGTH }),
});

export const floorplanNameSchema = z.object({
  name: singleLineSchema.pipe(
    createTextSchema({
      minLength: 1,
      maxLength: FILE_NAME_MAX_LENGTH,
      tooShortMessage: 'Enter a name',
    }),
  ),
});

/** The copy of a property that the server stores on viewings, invites, reports and threads. */
export function createPropertySummary(property) {
  return {
    title: property.title,
    addressText: property.addressText,
    rentAmount: property.rentAmount,
    currencyCode: property.currencyCode,
    rentPeriod: property.rentPeriod,
    bedrooms: property.bedrooms,
    bathrooms: property.bathrooms,
    coverKey: property.coverKey,
  };
}

/** Splits `media` records into `{ photos, floorplans }`, each in display order. */
export function groupMedia(mediaRecords) {
  const sortedRecords = [...mediaRecords].sort((first, second) => first.order - second.order);
  return {
    photos: sortedRecords.filter((record) => record.kind === 'photo'),
    floorplans: sortedRecords.filter((record) => record.kind === 'floorplan'),
  };
}

/** `['2 bedrooms', '1 bathroom']`. A home without a bedroom is a studio. */
export function listRoomCounts({ bedrooms, bathrooms }) {
  return [
    bedrooms === 0 ? 'Studio' : formatCount(bedrooms, 'bedroom'),
    formatCount(bathrooms, 'bathroom'),
  ];
}
