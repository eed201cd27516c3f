import { SERVER_ADDRESS } from '@configs/serverAddress';

/** The full address of a photo that the server names by its path. */
export function mediaUrl(path: string): string {
  return path.startsWith('/') ? SERVER_ADDRESS + path : path;
}
