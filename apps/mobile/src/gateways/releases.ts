export interface Releases {
  /** Calls back once a newer release is stored, with the function that switches to it. */
  watch(onReady: (install: () => void) => void): void;
}

/** The stores update the phone app. */
export const releases: Releases = { watch: () => undefined };
