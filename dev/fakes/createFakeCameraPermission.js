export function createFakeCameraPermission() {
  let isGranted = false;
  let shouldGrant = true;

  return {
    isGranted: () => isGranted,

    async request() {
      isGranted ||= shouldGrant;
      return isGranted;
    },

    setGranted(nextIsGranted) {
      isGranted = nextIsGranted;
    },

    setResponse(nextShouldGrant) {
      shouldGrant = nextShouldGrant;
    },
  };
}
