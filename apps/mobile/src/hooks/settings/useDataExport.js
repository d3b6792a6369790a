import { useSession } from '../../context/AuthContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { useAction } from '../useAction.js';

const EXPORT_TIMEOUT_MS = 120_000;

const EXPORT_FORMATS = {
  json: {
    url: '/me/export',
    fileName: 'pipit-data.json',
    mimeType: 'application/json',
    formatBody: (body) => JSON.stringify(body, null, 2),
  },
  csv: {
    url: '/me/export/rounds.csv',
    fileName: 'pipit-rounds.csv',
    mimeType: 'text/csv',
    // Decoding a response can drop its byte order mark, which Excel needs to read UTF-8.
    formatBody: (body) => body.replace(/^\uFEFF?/, '\uFEFF'),
  },
};

/** Returns the action that downloads the export in `format` and opens the share sheet with it. */
export function useDataExport(format) {
  const { api } = useSession();
  const { files, share } = usePlatform();
  const { url, fileName, mimeType, formatBody } = EXPORT_FORMATS[format];

  return useAction(
    async () => {
      const body = await api.get(url, { timeout: EXPORT_TIMEOUT_MS });
      const uri = await files.writeTemporaryFile(fileName, formatBody(body));
      await share.shareFile({ uri, mimeType });
    },
    { isErrorInline: true },
  );
}
