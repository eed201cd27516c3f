import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's decoder at our copy of its WebAssembly, which it would fetch from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
}
