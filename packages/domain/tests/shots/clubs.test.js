import { expect, test } from 'vitest';
import { compareClubs } from '../../shots/index.js';

function sortLabels(type, labels) {
  return labels
    .map((label) => ({ label, type, active: true }))
    .sort(compareClubs)
    .map((club) => club.label);
}

test('orders woods by number, not as text', () => {
  expect(sortLabels('wood', ['11w', '3 wood', '5w'])).toEqual(['3 wood', '5w', '11w']);
});

test('orders named wedges among those labelled by loft', () => {
  expect(sortLabels('wedge', ['LW', '52°', 'SW', 'pw'])).toEqual(['pw', '52°', 'SW', 'LW']);
});
