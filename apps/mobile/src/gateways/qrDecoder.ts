/** Phones decode with the system's own scanner. */
export async function prepareQrDecoder(): Promise<void> {}
