import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Opens the phone's copy of a server list whose items have `id` and `updatedAt`, stored under
 * `keyPrefix`. `store` holds `{ itemsById }`. The outbox entries of an item carry its `itemId`,
 * and `buildSaveEntry(item)` returns the one that uploads it.
 */
export async function openCollection({ recordStore, outbox }, keyPrefix, buildSaveEntry) {
  const storedItems = (await recordStore.readRecords(keyPrefix)).filter((item) => item.updatedAt);
  const store = createStore(() => ({
    itemsById: Object.fromEntries(storedItems.map((item) => [item.id, item])),
  }));
  const mutex = new Mutex();
  const getItem = (id) => store.getState().itemsById[id];
  const listItems = () => Object.values(store.getState().itemsById);
  let isClosed = false;

  async function writeChanges({ savedItems = [], removedIds = [], entries = [] } = {}) {
    const records = Object.fromEntries([
      ...savedItems.map((item) => [keyPrefix + item.id, item]),
      ...removedIds.map((id) => [keyPrefix + id, null]),
    ]);
    if (Object.keys(records).length === 0 && entries.length === 0) {
      return;
    }

    await (entries.length > 0
      ? outbox.enqueue({ entries, records })
      : recordStore.writeRecords(records));
    const items = [...listItems().filter((item) => !removedIds.includes(item.id)), ...savedItems];
    store.setState({ itemsById: Object.fromEntries(items.map((item) => [item.id, item])) });
  }

  /** Stores the `{ savedItems, removedIds, entries }` of `getChanges()`, after earlier changes. */
  function changeItems(getChanges) {
    return mutex.runExclusive(() => writeChanges(getChanges()));
  }

  /** Takes the server's answer to a write if a later edit from another phone won. */
  function mergeServerItem(item) {
    return changeItems(() => ({
      savedItems:
        item.updatedAt > getItem(item.id)?.updatedAt ? [{ ...getItem(item.id), ...item }] : [],
    }));
  }

  function comparePage(page, isCovered, editedIds) {
    const serverItemsById = new Map(page.items.map((item) => [item.id, item]));
    const isAheadOfServer = (item) =>
      serverItemsById.has(item.id)
        ? item.updatedAt > serverItemsById.get(item.id).updatedAt
        : isCovered(item, page);
    const unsentItems = listItems().filter(
      (item) => !editedIds.has(item.id) && isAheadOfServer(item),
    );
    const localIds = new Set([...editedIds, ...unsentItems.map((item) => item.id)]);

    return {
      savedItems: page.items.filter(
        (item) => !localIds.has(item.id) && !shallow(item, getItem(item.id)),
      ),
      entries: unsentItems.map(buildSaveEntry),
    };
  }

  /**
   * Stores and returns the page from `fetchPage`. An item with a write that the response may
   * predate stays as it is. A stored item is uploaded again if the page has an older copy, or lacks
   * it although `isCovered(item, page)`: a restored server takes it back, and a deleted one gets 410.
   */
  async function downloadPage(fetchPage, isCovered = () => true) {
    const editedIds = new Set();
    const recordEdits = ({ entries }) => entries.forEach((entry) => editedIds.add(entry.itemId));
    recordEdits(outbox.store.getState());
    const unsubscribe = outbox.store.subscribe(recordEdits);

    try {
      const page = await fetchPage();
      // After `close`, the account may be deleted or a later session may own the records.
      if (!isClosed) {
        await changeItems(() => comparePage(page, isCovered, editedIds));
      }
      return page;
    } finally {
      unsubscribe();
    }
  }

  return {
    store,
    getItem,
    listItems,
    changeItems,
    mergeServerItem,
    downloadPage,

    close() {
      isClosed = true;
    },
  };
}
