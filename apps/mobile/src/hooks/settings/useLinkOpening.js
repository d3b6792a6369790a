import { Linking } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext.js';
import { usePlatform } from '../../context/PlatformContext.js';

/** Returns a function that opens a web or mailto URL, or copies it when no app can open it. */
export function useLinkOpening() {
  const { clipboard } = usePlatform();
  const { showToast } = useFeedback();

  return (url) =>
    Linking.openURL(url).catch(() => {
      clipboard.writeText(url.replace(/^mailto:/, ''));
      showToast('Address copied');
    });
}
