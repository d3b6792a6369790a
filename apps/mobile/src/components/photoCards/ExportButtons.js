import PropTypes from 'prop-types';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Button } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';

const MESSAGES = { PHOTO_UNREADABLE: "That photo can't be opened any more. Choose it again." };
const SHARING_MESSAGES = {
  ...MESSAGES,
  STORAGE_FAILED: 'Not shared. Your phone may be out of space. Free some up and try again.',
};

/** Save and Share, for the stored card that `getCard()` resolves to. */
export function ExportButtons({ getCard }) {
  const { photoCards } = useSession();
  const { photoLibrary, systemSettings } = usePlatform();
  const { askConfirmation, showToast } = useFeedback();

  async function offerSettings() {
    const isConfirmed = await askConfirmation({
      title: 'Saving photos is off',
      message: 'Allow Pipit to add photos in Settings to save this card. You can still share it.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) {
      await systemSettings.openAppSettings();
    }
  }

  async function saveCard() {
    if ((await photoLibrary.requestSavePermission()) === 'denied') {
      await offerSettings();
      return;
    }
    await photoCards.saveImage(await getCard());
    showToast('Saved to your photos');
  }

  const saving = useAction(saveCard, { messages: MESSAGES });
  const sharing = useAction(async () => photoCards.shareImage(await getCard()), {
    messages: SHARING_MESSAGES,
  });

  return (
    <>
      <Button
        label="Save"
        variant="secondary"
        isFlexible
        isLoading={saving.isRunning}
        isIconOnly={saving.isRunning}
        isDisabled={sharing.isRunning}
        style={{ flexBasis: 0 }}
        onPress={saving.run}
      />
      <Button
        label="Share"
        isFlexible
        isLoading={sharing.isRunning}
        isIconOnly={sharing.isRunning}
        isDisabled={saving.isRunning}
        style={{ flexBasis: 0 }}
        onPress={sharing.run}
      />
    </>
  );
}

ExportButtons.propTypes = { getCard: PropTypes.func.isRequired };
