import { LegalPage } from '../../components/settings/LegalPage.js';

const SUMMARY = {
  title: 'The local rules',
  message: 'Pipit is free. Play fair, be kind, and look up before you swing.',
};

const SECTIONS = {
  'Your account': [
    'You must be at least 13, or older where your country requires it. Keep your password to yourself: you are responsible for what is done with your account.',
  ],
  'Your content': [
    'Your scores, messages, photos and videos stay yours. You allow Pipit to store and process them, and to show your event scores and messages to the members of that event. Upload only what you have the right to use.',
  ],
  'Events and chat': [
    'Harassment, hate, threats, spam and unlawful content are not tolerated. You can report a message or block its author. An organizer can delete messages and remove members, and an account that breaks these rules may be closed.',
  ],
  'Distances and advice': [
    'Distances, elevation and club suggestions are estimates from GPS and map data, and can be wrong. Check that the way is clear before you play.',
    'Swing analysis is in beta, and is no substitute for a coach or for medical advice.',
  ],
  Competitions: [
    "Pipit doesn't issue an official handicap. Competition mode hides elevation and club advice, but it is up to you to check what your committee allows.",
  ],
  Points: ['Check-in points have no cash value, and end with your account.'],
  'The service': [
    'Pipit is provided as it is, and may change or be unavailable at times. As far as the law allows, it comes with no warranty and no liability for loss. Your legal rights as a consumer still apply.',
    "The aerial map is also subject to Google Maps' terms of service. You can end these terms at any time by deleting your account.",
  ],
};

export function TermsScreen() {
  return <LegalPage title="Terms of use" summary={SUMMARY} sections={SECTIONS} />;
}
