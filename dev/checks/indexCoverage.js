const DEFAULT_FIELD_INDEXES = [
  { order: 'ASCENDING', queryScope: 'COLLECTION' },
  { order: 'DESCENDING', queryScope: 'COLLECTION' },
  { arrayConfig: 'CONTAINS', queryScope: 'COLLECTION' },
];

const describeDirection = ({ order, arrayConfig }) => order ?? arrayConfig;

export function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldList = fields.map((field) => `${field.fieldPath} ${describeDirection(field)}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(', ')}`;
}

/** Converts an entry of the emulator's usage report to the format of `firestore.indexes.json`. */
export function toIndex({ name, queryScope, fields }) {
  return {
    collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope,
    fields: fields.filter((field) => field.fieldPath !== '__name__'),
  };
}

function listDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap((override) =>
    override.indexes.map(({ queryScope, ...direction }) => ({
      collectionGroup: override.collectionGroup,
      queryScope,
      fields: [{ fieldPath: override.fieldPath, ...direction }],
    })),
  );
  return [...indexes, ...singleFieldIndexes];
}

function isAutomatic({ queryScope, fields }) {
  return fields.length === 0 || (fields.length === 1 && queryScope === 'COLLECTION');
}

/**
 * Firestore can serve a query of equalities alone without a composite index, but the emulator
 * reports it exactly like one with an ascending order. So every composite entry is required.
 */
export function findMissingIndexes(usedIndexes, indexFile) {
  const declared = new Set(listDeclaredIndexes(indexFile).map(describeIndex));
  const uniqueIndexes = new Map(usedIndexes.map((index) => [describeIndex(index), index]));
  return [...uniqueIndexes.values()].filter(
    (index) => !isAutomatic(index) && !declared.has(describeIndex(index)),
  );
}

function addFieldOverride(fieldOverrides, { collectionGroup, queryScope, fields }) {
  const [{ fieldPath, ...direction }] = fields;
  let override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  if (!override) {
    // An override replaces the field's automatic indexes, so it repeats them.
    override = { collectionGroup, fieldPath, indexes: [...DEFAULT_FIELD_INDEXES] };
    fieldOverrides.push(override);
  }
  override.indexes.push({ ...direction, queryScope });
}

/** Returns a copy of `indexFile` that declares `missingIndexes` too. */
export function addIndexes(indexFile, missingIndexes) {
  const { indexes, fieldOverrides } = structuredClone(indexFile);
  for (const index of missingIndexes) {
    if (index.fields.length > 1) indexes.push(index);
    else addFieldOverride(fieldOverrides, index);
  }
  indexes.sort((first, second) => describeIndex(first).localeCompare(describeIndex(second)));
  return { indexes, fieldOverrides };
}
