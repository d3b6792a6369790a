import { LegalPage } from '../../components/settings/LegalPage.js';

const SUMMARY = {
  title: 'Your golf is yours',
  message: "Pipit has no ads and no trackers, and your data isn't sold.",
};

const SECTIONS = {
  'What Pipit keeps': [
    'Your name, email and handicap, and what you record: rounds, guests on your card, shots, clubs, courses, tee times, points, events, chat messages, swing videos and photo scorecards. They are used only to run the app for you.',
    'Your password is stored only in a scrambled form. If you sign in with Apple or Google, Pipit receives your name, email and an account number from them.',
  ],
  'Your location': [
    'Distances are worked out on your phone, and your route around the course is not stored.',
    'Your position is sent to find courses near you. It is saved only for a shot you measure, or for a course you add while standing on it.',
  ],
  'Camera and photos': [
    "Swing videos and photo scorecards are shown only to you, with their location details removed. Swings are analyzed on Pipit's own server.",
  ],
  'What other golfers see': [
    'Members of an event you join see your name, handicap, scores in that event and chat messages. The organizer also sees messages that are reported. Your other rounds and your stats are private.',
  ],
  'Other companies': [
    'Google supplies the aerial map, and receives the area on screen and details about your device under its own privacy policy. An email service delivers password reset codes.',
    'If you link a booking account, Pipit reads your tee times from it. A course that scans your pass sees your check-in.',
  ],
  'Your choices': [
    'In Settings you can correct your profile, export your data or delete your account. Pipit keeps your data until you delete it.',
    'After deletion, final event results keep your score without your name, and a course you added stays if others use it. Backups hold a copy until they are replaced.',
  ],
};

export function PrivacyScreen() {
  return <LegalPage title="Privacy policy" summary={SUMMARY} sections={SECTIONS} />;
}
