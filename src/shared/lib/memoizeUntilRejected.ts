/** Returns a function whose callers share one run of `load`. After a rejection, the next call runs it again. */
export function memoizeUntilRejected<TResult>(
  load: () => Promise<TResult>,
): () => Promise<TResult> {
  let result: Promise<TResult> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
