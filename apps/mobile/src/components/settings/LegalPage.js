import PropTypes from 'prop-types';
import { Column, Header, Screen, Text } from '../../design-system/index.js';
import { useServerConfig } from '../../hooks/useServerConfig.js';
import { SummaryCard } from './SummaryCard.js';

/** A screen of `sections`, an object from heading to paragraphs, and the operator's address. */
export function LegalPage({ title, summary, sections }) {
  const { supportEmail } = useServerConfig();
  const contactSection = supportEmail && { Questions: [`Write to ${supportEmail}.`] };

  return (
    <Screen header={<Header title={title} />}>
      <SummaryCard {...summary} />
      {Object.entries({ ...sections, ...contactSection }).map(([heading, paragraphs]) => (
        <Column key={heading} gap="sm">
          <Text variant="section" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </Screen>
  );
}

LegalPage.propTypes = {
  title: PropTypes.string.isRequired,
  summary: PropTypes.shape({ title: PropTypes.string, message: PropTypes.string }).isRequired,
  sections: PropTypes.objectOf(PropTypes.arrayOf(PropTypes.string)).isRequired,
};
