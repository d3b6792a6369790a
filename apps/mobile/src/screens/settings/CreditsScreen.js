import { SummaryCard } from '../../components/settings/SummaryCard.js';
import { Header, Icon, ListGroup, ListRow, Screen, Section } from '../../design-system/index.js';
import { useLinkOpening } from '../../hooks/settings/useLinkOpening.js';

const CREDITS_BY_SECTION = {
  Courses: [
    {
      name: 'OpenStreetMap',
      description: 'Hole maps © OpenStreetMap contributors, under the Open Database License (ODbL)',
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      name: 'OpenGolfAPI',
      description: 'Course catalog and scorecards, under the Open Database License (ODbL)',
      url: 'https://opengolfapi.org',
    },
    {
      name: 'USGS and NASA',
      description: 'Terrain heights, in the public domain',
      url: 'https://www.usgs.gov/3d-elevation-program',
    },
  ],
  'Swing analysis': [
    {
      name: 'MediaPipe BlazePose',
      description: 'Body tracking by Google, under the Apache License 2.0',
      url: 'https://github.com/google-ai-edge/mediapipe',
    },
    {
      name: 'GolfDB',
      description: 'Professional ranges, measured on swings collected by McNally and others',
      url: 'https://github.com/wmcnally/golfdb',
    },
  ],
  Design: [
    {
      name: 'Barlow',
      description: 'Typeface by the Barlow Project Authors, under the SIL Open Font License',
      url: 'https://github.com/jpt/barlow',
    },
    {
      name: 'Ionicons',
      description: 'Icons by Ionic, under the MIT License',
      url: 'https://ionic.io/ionicons',
    },
  ],
};

export function CreditsScreen() {
  const openLink = useLinkOpening();

  return (
    <Screen header={<Header title="Credits" />}>
      <SummaryCard
        title="A tip of the cap"
        message="Pipit is built on work that these people share openly."
      />
      {Object.entries(CREDITS_BY_SECTION).map(([title, credits]) => (
        <Section key={title} title={title}>
          <ListGroup>
            {credits.map(({ name, description, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={description}
                trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                onPress={() => openLink(url)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
