export function isPlainObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * The fields of edited that differ from original, nested objects included. Sending only these keeps
 * an edit from undoing what another phone changed meanwhile.
 */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(edited)) {
    const originalValue = original[name as keyof Fields];
    if (JSON.stringify(value) === JSON.stringify(originalValue)) continue;
    changedFields[name] =
      isPlainObject(value) && isPlainObject(originalValue)
        ? getChangedFields<object>(originalValue, value)
        : value;
  }
  return changedFields as Partial<Fields>;
}
