import { useSession } from '../context/AuthContext.js';
import { usePlatform } from '../context/PlatformContext.js';
import { useAction } from './useAction.js';

const EXPORT_TIMEOUT_MS = 120_000;

const FILE_FORMATS = {
  json: { mimeType: 'application/json', formatBody: (body) => JSON.stringify(body, null, 2) },
  // Decoding a response can drop its byte order mark, which Excel needs to read UTF-8.
  csv: { mimeType: 'text/csv', formatBody: (body) => body.replace(/^\uFEFF?/, '\uFEFF') },
};

/**
 * Returns the action that downloads `url` and opens the share sheet with it, as the file
 * `baseName.format`. `actionOptions` go to `useAction`.
 */
export function useFileExport({ url, baseName, format }, actionOptions) {
  const { api } = useSession();
  const { files, share } = usePlatform();
  const { mimeType, formatBody } = FILE_FORMATS[format];

  return useAction(async () => {
    const body = await api.get(url, { timeout: EXPORT_TIMEOUT_MS });
    const uri = await files.writeTemporaryFile(`${baseName}.${format}`, formatBody(body));
    await share.shareFile({ uri, mimeType });
  }, actionOptions);
}
