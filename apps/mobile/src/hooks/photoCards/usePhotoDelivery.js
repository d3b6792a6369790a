import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the camera or library screen and hands a photo to the editor. */
export function usePhotoDelivery() {
  const navigation = useNavigation();

  return function deliverPhoto(photo) {
    // The user may have left while the photo was loading.
    if (navigation.isFocused()) {
      navigation.popTo('PhotoCard', { photo }, { merge: true });
    }
  };
}
