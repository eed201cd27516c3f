import sharp from 'sharp';

/** A picture of one colour, to be given a format. */
export const picture = (width = 40, height = 30, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

/**
 * To an `app`, or over HTTP to a `url`. Resolves to `{status, url}`, or to the status, code and
 * message of the refusal.
 */
export async function upload({ app, url }, account, bytes, field = 'file') {
  const payload = new FormData();
  payload.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = { authorization: `Bearer ${account.token}` };
  if (url) {
    const response = await fetch(`${url}/media`, { method: 'POST', headers, body: payload });
    return { status: response.status, ...(await response.json()) };
  }
  const reply = await app.inject({ method: 'POST', url: '/media', headers, payload });
  return { status: reply.statusCode, ...reply.json() };
}

export async function newPhoto(center, account) {
  return (await upload(center, account, await picture().jpeg().toBuffer())).url;
}

export const statusOf = async ({ app }, url) => (await app.inject(url)).statusCode;
