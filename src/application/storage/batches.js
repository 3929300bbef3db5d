// SQLite on older Android versions binds at most 999 variables.
const MAX_BATCH_SIZE = 500;

export function splitIntoBatches(items) {
  const batchCount = Math.ceil(items.length / MAX_BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}
