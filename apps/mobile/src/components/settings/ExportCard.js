import PropTypes from 'prop-types';
import { Button, Card, Icon, Row, Text } from '../../design-system/index.js';
import { useFileExport } from '../../hooks/useFileExport.js';
import { ErrorBanner } from '../common/ErrorBanner.js';

const EXPORTS_BY_FORMAT = {
  csv: { url: '/me/export/rounds.csv', baseName: 'pipit-rounds' },
  json: { url: '/me/export', baseName: 'pipit-data' },
};

export function ExportCard({ format, icon, title, description }) {
  const dataExport = useFileExport(
    { ...EXPORTS_BY_FORMAT[format], format },
    { isErrorInline: true },
  );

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
  format: PropTypes.oneOf(Object.keys(EXPORTS_BY_FORMAT)).isRequired,
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
};
