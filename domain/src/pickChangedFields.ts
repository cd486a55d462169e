/** Returns the fields of `newValues` that are not identical to those of `oldValues`. */
export function pickChangedFields<Values extends object>(
  oldValues: NoInfer<Values>,
  newValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(newValues).filter(
    ([name, value]) => value !== oldValues[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
