import { useNavigation } from '@react-navigation/native';
import { LibraryGrid } from '../../components/media/LibraryGrid.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Header, Screen } from '../../design-system/index.js';
import { usePhotoDelivery } from '../../hooks/photoCards/usePhotoDelivery.js';
import { AppError } from '../../services/errors.js';

const MESSAGES = {
  PHOTO_UNREADABLE: "Couldn't open that photo. If it's in the cloud, check your connection.",
};

export function PhotoCardLibraryScreen() {
  const navigation = useNavigation();
  const { photoLibrary } = usePlatform();
  const deliverPhoto = usePhotoDelivery();

  const handleSelect = (asset) =>
    photoLibrary.loadPhoto(asset).then(deliverPhoto, (cause) => {
      throw new AppError('PHOTO_UNREADABLE', `Cannot load ${asset.uri}`, { cause });
    });

  return (
    <Screen header={<Header title="Choose a photo" />} isScrollable={false}>
      <LibraryGrid
        mediaType="photo"
        deniedMessage="Allow Pipit to see your photos in Settings to put one on your scorecard."
        errorMessages={MESSAGES}
        emptyAction={{
          actionLabel: 'Take a photo',
          onAction: () => navigation.replace('PhotoCardCamera'),
        }}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
