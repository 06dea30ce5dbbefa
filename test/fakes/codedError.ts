/** Builds an error like those that Expo modules reject with. */
export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}
