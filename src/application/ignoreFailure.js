/** For a call whose failure must not stop the work that follows it. */
export function ignoreFailure(promise) {
  return promise.catch(() => {});
}
