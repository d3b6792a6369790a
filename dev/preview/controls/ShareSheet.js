import { useStore } from 'zustand';
import { deviceStore } from '../deviceStore.js';

export function ShareSheet() {
  const sharedItem = useStore(deviceStore, (state) => state.sharedItem);
  if (!sharedItem) {
    return null;
  }

  const { message, uri, mimeType } = sharedItem;
  return (
    <section>
      <h2>Share sheet</h2>
      {message && <p>{message}</p>}
      {message && (
        <button type="button" onClick={() => deviceStore.setState({ clipboardText: message })}>
          Copy
        </button>
      )}
      {mimeType?.startsWith('image/') && <img src={uri} alt="Shared by the app" />}
      {uri && (
        <a href={uri} download={`pipit.${mimeType.split('/')[1]}`}>
          Download the file
        </a>
      )}
      <button type="button" onClick={() => deviceStore.setState({ sharedItem: null })}>
        Close
      </button>
    </section>
  );
}
