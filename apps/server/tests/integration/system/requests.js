import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { streamFfmpegOutput } from '../../../lib/ffmpeg.js';
import { getRoute } from './routeTable.js';
import { SECRETS, TOKENS } from './samples.js';

const FILES = {
  image: await sharp({ create: { width: 8, height: 10, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer(),
  video: await buffer(
    streamFfmpegOutput([
      ...['-f', 'lavfi', '-i', 'color=green:size=64x48:rate=2:duration=1'],
      ...['-movflags', 'frag_keyframe', '-f', 'mp4', 'pipe:'],
    ]),
  ),
};

function encodeBody({ body, form, fileField }) {
  if (!fileField) {
    return body === undefined
      ? undefined
      : new Blob([JSON.stringify(body)], { type: 'application/json' });
  }

  const formData = new FormData();
  for (const [name, values] of Object.entries(form)) {
    [values].flat().forEach((value) => formData.append(name, value));
  }
  formData.append(fileField, new Blob([FILES[fileField]]), 'upload');
  return formData;
}

/** Values go into the URL unencoded, so that a test can send a broken percent-encoding. */
function buildUrl(server, { path, params, query = {} }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${value}`),
  );
  return `${server.url}${path.replace(/:(\w+)/g, (match, name) => params[name])}?${pairs.join('&')}`;
}

/**
 * Sends the request of a row of `ROUTES` and resolves to `{ status, code, text, headers }`. `token`
 * defaults to one that may send it, and null sends none. `rawBody` replaces the encoded body.
 */
export async function sendRequest(server, route, options = {}) {
  const defaultToken = route.access === 'scanner' ? SECRETS.checkinKey : TOKENS.owner;
  const { token = defaultToken, headers, rawBody = encodeBody(route) } = options;
  if (route.prerequisite) {
    await sendRequest(server, getRoute(route.prerequisite));
  }

  const response = await fetch(buildUrl(server, route), {
    method: route.method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body: rawBody,
  });
  const text = await response.text();
  const code = response.status >= 400 ? JSON.parse(text).error.code : undefined;
  return { status: response.status, code, text, headers: response.headers };
}
