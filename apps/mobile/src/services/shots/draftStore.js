import { calculateDistanceM } from '@pipit/domain/geometry';
import { getShotErrorCode } from '@pipit/domain/shots';
import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors.js';

const DRAFT_KEY = 'shotDraft';

/**
 * Opens the shot that is being measured, which survives a restart. `store` holds `draft`: null, or
 * `{ id, roundId, createdAt, start, end }`, where `end` is null until the landing is marked.
 */
export async function openDraftStore({ recordStore }, shotStore) {
  const storedDraft = await recordStore.readRecord(DRAFT_KEY);
  // The app can stop between saving a shot and removing its draft.
  const isUnsaved = storedDraft?.start && !shotStore.getShot(storedDraft.id);
  const store = createStore(() => ({ draft: isUnsaved ? storedDraft : null }));

  async function writeDraft(draft) {
    await recordStore.writeRecords({ [DRAFT_KEY]: draft });
    store.setState({ draft });
  }

  function markStart({ lat, lng }, roundId) {
    const createdAt = new Date().toISOString();
    return writeDraft({ id: nanoid(), roundId, createdAt, start: { lat, lng }, end: null });
  }

  async function markLanding({ lat, lng }) {
    const { draft } = store.getState();
    const distanceM = calculateDistanceM(draft.start, { lat, lng });
    const errorCode = getShotErrorCode(distanceM);
    if (errorCode) {
      throw new AppError(errorCode, `distanceM ${distanceM} is outside the range of a shot`);
    }
    await writeDraft({ ...draft, end: { lat, lng } });
  }

  /** Saves the draft as a shot with `fields`: `{ roundId, clubId, elevDiffM }`. */
  async function saveDraft(fields) {
    const { id, createdAt, start, end } = store.getState().draft;
    await shotStore.addShot(id, {
      ...fields,
      createdAt,
      startLat: start.lat,
      startLng: start.lng,
      endLat: end.lat,
      endLng: end.lng,
    });
    await recordStore.cacheRecords({ [DRAFT_KEY]: null });
    store.setState({ draft: null });
  }

  return {
    store,
    markStart,
    markLanding,
    saveDraft,
    clearLanding: () => writeDraft({ ...store.getState().draft, end: null }),
    discardDraft: () => writeDraft(null),
  };
}
