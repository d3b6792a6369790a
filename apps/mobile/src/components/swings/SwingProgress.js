import KeepAwake from '@sayem314/react-native-keep-awake';
import { ActivityIndicator } from 'react-native';
import { Card, Column, Figure, Row, Text, useTheme } from '../../design-system/index.js';
import { formatPercent } from '../../utils/format.js';
import { ModelIllustration } from './ModelIllustration.js';
import { swingPropType } from './propTypes.js';
import { UploadProgress } from './UploadProgress.js';

/** A swing that is being uploaded or analyzed. */
export function SwingProgress({ swing }) {
  const { colors } = useTheme();
  const isUploading = swing.status === 'uploading';

  return (
    <Column gap="lg">
      {isUploading && <KeepAwake />}
      <ModelIllustration />
      <Card gap="md">
        <Row justify="space-between">
          <Text variant="heading" role="heading" aria-live="polite">
            {isUploading ? 'Uploading' : 'Analyzing'}
          </Text>
          {isUploading ? (
            <Figure size={24}>{formatPercent(swing.uploadProgress * 100)}</Figure>
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </Row>
        {isUploading && <UploadProgress progress={swing.uploadProgress} />}
        <Text color="textSecondary">
          {isUploading
            ? 'Your video is saved on this phone, and keeps uploading while you use Pipit.'
            : 'Pipit is measuring your swing from address to finish. You can leave this screen and find the result on the Swing tab.'}
        </Text>
      </Card>
    </Column>
  );
}

SwingProgress.propTypes = { swing: swingPropType.isRequired };
