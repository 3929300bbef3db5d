import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

// Loads the profile page and returns the text in its QR image.
export async function decodeProfileQrCode(server) {
  const html = await (await fetch(server.profileUrl)).text();
  const [, base64] = html.match(/<img src="data:image\/png;base64,([^"]+)"/);
  const { data, width, height } = PNG.sync.read(Buffer.from(base64, 'base64'));
  return decodeQrCode(data, width, height).data;
}
