import { createRange } from '@pipit/domain/common';
import { screen, waitFor } from '@testing-library/react-native';
import { buildRow, EVENT, openEvent, OTHER_MEMBER } from '../support/fakeEvents.js';
import { pressButton } from '../support/renderApp.js';

describe('a final result', () => {
  test('says when countback decided the winner', async () => {
    const { realtime } = await openEvent({ status: 'closed' });

    realtime.publishRows(EVENT.id, [
      buildRow(OTHER_MEMBER, { playedHoleCount: 18, countbackHoleCount: 6 }),
    ]);

    expect(await screen.findByText('On countback, last 6 holes')).toBeOnTheScreen();
  });

  test("says when the winner's card was unfinished", async () => {
    await openEvent({ status: 'closed' });

    expect(screen.getByText('After 3 of 18 holes')).toBeOnTheScreen();
  });

  test('cannot be shared once the event is reopened', async () => {
    const { realtime, serverEvent } = await openEvent({ status: 'closed' });
    await pressButton('Share result');

    serverEvent.status = 'open';
    realtime.emitToEvent('event:change', { eventId: EVENT.id });

    expect(await screen.findByText('No final result yet')).toBeOnTheScreen();
  });

  test('is shared as an image', async () => {
    const { platformAdapters } = await openEvent({ status: 'closed' });
    await pressButton('Share result');

    await pressButton('Share image');

    await waitFor(() =>
      expect(platformAdapters.share.shareFile).toHaveBeenCalledWith({
        uri: 'file:///capture.jpg',
        mimeType: 'image/png',
      }),
    );
  });

  test('is exported as a CSV file that spreadsheets read as UTF-8', async () => {
    const { api, platformAdapters } = await openEvent({ status: 'closed' });
    api.addRoute('GET /events/:id/result.csv', () => '1,Tomás');
    await pressButton('Share result');

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(platformAdapters.files.writeTemporaryFile).toHaveBeenCalledWith(
        'pipit-result-K7QM4XTD.csv',
        '\uFEFF1,Tomás',
      ),
    );
  });
});

describe('the image of a result', () => {
  async function openResultImage(ranks) {
    const { realtime } = await openEvent({ status: 'closed' });
    const rows = ranks.map((rank, index) =>
      buildRow({ userId: `user-${index}`, displayName: `Player ${index}` }, { rank }),
    );
    realtime.publishRows(EVENT.id, rows);
    await pressButton('Share result');
  }

  test('includes everyone who is tied for tenth', async () => {
    await openResultImage([...createRange(1, 9), 10, 10, 10, 13]);

    expect(await screen.findByText('Top 12 of 13 players')).toBeOnTheScreen();
  });

  test('has at most 20 rows when the whole field is tied', async () => {
    await openResultImage(Array(144).fill(1));

    expect(await screen.findByText('Top 20 of 144 players')).toBeOnTheScreen();
  });

  test('says so when nobody has a score', async () => {
    await openResultImage([null, null]);

    expect(await screen.findByText('No scores were returned')).toBeOnTheScreen();
  });
});
