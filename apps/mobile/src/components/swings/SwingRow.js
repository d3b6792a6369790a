import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge, Button, Column, ListRow, Row, SPACING } from '../../design-system/index.js';
import { useSwingDeletion } from '../../hooks/swings/useSwingDeletion.js';
import { formatCount, formatPercent } from '../../utils/format.js';
import { swingPropType } from './propTypes.js';
import { describeFailure, describeSwing, formatSwingName } from './swingText.js';
import { SwingThumbnail } from './SwingThumbnail.js';
import { UploadProgress } from './UploadProgress.js';

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
  deletion: { marginLeft: -SPACING.lg, marginRight: SPACING.xs },
});

/** Returns the `icon`, `subtitle` and `badge` that a row has in the status of `swing`. */
function describeStatus(swing) {
  if (swing.status === 'uploading') {
    const subtitle = `Uploading ${formatPercent(swing.uploadProgress * 100)}`;
    return { icon: 'cloud-upload-outline', subtitle };
  }
  if (swing.status === 'analyzing') {
    return { icon: 'hourglass-outline', badge: { label: 'Analyzing', tone: 'primary' } };
  }
  if (swing.status === 'failed') {
    const { icon, title } = describeFailure(swing);
    return swing.isLocal
      ? { icon, subtitle: 'Saved on this phone', badge: { label: 'Upload failed', tone: 'error' } }
      : { icon, subtitle: title, badge: { label: 'Not analyzed', tone: 'error' } };
  }

  return {
    subtitle: describeSwing(swing),
    badge:
      swing.issues.length > 0
        ? { label: `${formatCount(swing.issues.length, 'thing')} to work on`, tone: 'warning' }
        : { label: 'No faults found', tone: 'success' },
  };
}

export function SwingRow({ swing }) {
  const navigation = useNavigation();
  const deletion = useSwingDeletion(swing.id);
  const { icon, subtitle, badge } = describeStatus(swing);
  const name = formatSwingName(swing);

  return (
    <Row>
      <Column isFlexible>
        <ListRow
          title={name}
          subtitle={subtitle}
          leading={<SwingThumbnail thumbnailPath={swing.thumbnailPath} icon={icon} />}
          trailing={false}
          onPress={() => navigation.navigate('SwingDetail', { swingId: swing.id })}
        >
          <Column align={badge ? 'flex-start' : 'stretch'} style={styles.status}>
            {badge ? <Badge {...badge} /> : <UploadProgress progress={swing.uploadProgress} />}
          </Column>
        </ListRow>
      </Column>
      <Button
        label={`Delete the swing of ${name}`}
        icon="trash-outline"
        variant="plain"
        isIconOnly
        style={styles.deletion}
        onPress={deletion.run}
      />
    </Row>
  );
}

SwingRow.propTypes = { swing: swingPropType.isRequired };
