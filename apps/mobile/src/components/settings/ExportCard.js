import PropTypes from 'prop-types';
import { Button, Card, Icon, Row, Text } from '../../design-system/index.js';
import { useDataExport } from '../../hooks/settings/useDataExport.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

export function ExportCard({ format, icon, title, description }) {
  const dataExport = useDataExport(format);

  return (
    <Card gap="md">
      <Row gap="sm">
        <Icon name={icon} size={24} color="primary" />
        <Text variant="section" role="heading">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{description}</Text>
      <ErrorBanner error={dataExport.error} onRetry={dataExport.run} />
      <Button
        label={`Export ${format.toUpperCase()}`}
        icon="share-outline"
        variant="secondary"
        isLoading={dataExport.isRunning}
        onPress={dataExport.run}
      />
    </Card>
  );
}

ExportCard.propTypes = {
  format: PropTypes.oneOf(['csv', 'json']).isRequired,
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
};
