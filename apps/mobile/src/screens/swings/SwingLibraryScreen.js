import { getVideoLimitErrorCode } from '@pipit/domain/swings';
import { useNavigation } from '@react-navigation/native';
import { LibraryGrid } from '../../components/media/LibraryGrid.js';
import { LIMIT_MESSAGES } from '../../components/swings/swingText.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Header, Screen } from '../../design-system/index.js';
import { AppError } from '../../services/errors.js';

const MESSAGES = {
  ...LIMIT_MESSAGES,
  VIDEO_UNAVAILABLE:
    "Couldn't open that video. Check your phone's free space and, if it's in the cloud, your connection.",
};

export function SwingLibraryScreen() {
  const navigation = useNavigation();
  const { photoLibrary } = usePlatform();

  const handleSelect = async (asset) => {
    const limitErrorCode = getVideoLimitErrorCode(asset);
    if (limitErrorCode) {
      throw new AppError(limitErrorCode, `${asset.uri} exceeds a limit of SWING_VIDEO_LIMITS`);
    }

    const clip = await photoLibrary.loadVideo(asset).catch((cause) => {
      throw new AppError('VIDEO_UNAVAILABLE', `Cannot load ${asset.uri}`, { cause });
    });
    // A download from the cloud can outlast the screen.
    if (navigation.isFocused()) {
      navigation.navigate('SwingReview', { clip, isRecorded: false });
    }
  };

  return (
    <Screen header={<Header title="Choose a video" />} isScrollable={false}>
      <LibraryGrid
        mediaType="video"
        deniedMessage="Allow Pipit to see your videos in Settings to analyze a swing you've already filmed."
        errorMessages={MESSAGES}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
