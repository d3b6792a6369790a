import { expect } from './phone.js';

/** From any tab, opens `event` and waits until its tabs show. */
export async function openEvent(phone, event) {
  await phone.openTab('Events');
  await phone.pressButton(new RegExp(event.name));
  await expect(phone.getByRole('tab', 'Leaderboard')).toBeVisible();
}

/** From any tab, opens Join Event and types `eventId`. */
export async function enterEventId(phone, eventId) {
  await phone.openTab('Events');
  await phone.pressButton('Join event');
  await phone.fillField('Event ID', eventId);
}

/** From any tab, opens the form for a new event and fills in its name and course. */
export async function fillEventForm(phone, name, courseName = 'Heron Lakes') {
  await phone.openTab('Events');
  await phone.pressButton('Create event');
  await phone.fillField('Event name', name);
  await phone.pressButton('Course: Choose a course');
  await phone.fillField('Course or town', courseName);
  await phone.pressButton(new RegExp(`^${courseName}`));
}

export async function sendChatMessage(phone, text) {
  await phone.fillField('Message', text);
  await phone.pressButton('Send');
  await expect(phone.getByRole('button', text)).toBeVisible();
}
