import sharp from 'sharp';

export const blankPng = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

export async function uploadOverHttp(url, { token }, content) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'photo.png');
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${url}/media`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}
