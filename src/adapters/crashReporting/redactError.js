const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;
// A Hermes frame in index.android.bundle or main.jsbundle. A URL cannot match.
const BUNDLE_FRAME_PATTERN = /^ +at [\w$?.]+ \([^:]*bundle:\d+:\d+\)$/;

function getBundleFrames({ message, stack }) {
  // The stack starts with the message, whose own lines can look like frames.
  return String(stack)
    .replace(message, '')
    .split('\n')
    .filter(line => BUNDLE_FRAME_PATTERN.test(line));
}

/** Returns an Error with only the type and the stack frames of `thrownValue`. */
export function redactError(thrownValue) {
  const error = thrownValue instanceof Error ? thrownValue : new Error();
  const type = ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error';
  // Crashlytics ignores `name`, so the type takes the place of the message.
  const redactedError = new Error(type);
  redactedError.stack = [type, ...getBundleFrames(error)].join('\n');
  return redactedError;
}
