/** Returns an object whose methods append their own name to `getLog()`. */
export function createCallRecorder(methodNames) {
  const log = [];
  const recorder = { getLog: () => [...log] };
  for (const methodName of methodNames) {
    recorder[methodName] = () => {
      log.push(methodName);
    };
  }
  return recorder;
}
