import { SERVER_ADDRESS } from '@configs/serverAddress';

/** The full address of a photo that the server names by its path. */
export function mediaUrl(path: string, version: 'full' | 'small'): string {
  return SERVER_ADDRESS + (version === 'small' ? `${path}/small` : path);
}
