interface TimestampValue {
  seconds: number;
  nanoseconds: number;
}

function isTimestamp(value: object): value is TimestampValue {
  return 'toMillis' in value;
}

function decodeFields(fields: object): Record<string, unknown> {
  const decodedFields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(fields)) {
    decodedFields[name] = decodeValue(value);
  }
  return decodedFields;
}

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(decodeValue);
  }
  // The Admin SDK's toMillis() rounds down and the client SDK's does not, so neither is used.
  return isTimestamp(value) ? value.seconds * 1000 + value.nanoseconds / 1_000_000 : decodeFields(value);
}

/** Converts document data from either Firestore SDK to a domain record, with Timestamps as `EpochMs`. */
export function decodeRecord<DecodedRecord extends { id: string }>(id: string, data: object): DecodedRecord {
  return { ...decodeFields(data), id } as DecodedRecord;
}
