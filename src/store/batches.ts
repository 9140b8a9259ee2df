/** Resolves in a later task, so that the UI can render and handle input. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processBatch` for each slice of `values`, and lets the UI handle input between two calls. */
export async function processInBatches<Value>(
  values: readonly Value[],
  batchSize: number,
  processBatch: (batch: Value[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < values.length; start += batchSize) {
    if (start > 0) await yieldToUi();
    await processBatch(values.slice(start, start + batchSize));
  }
}
