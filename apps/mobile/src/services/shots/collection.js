import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Opens the phone's copy of a server list whose items have `id` and `updatedAt`, stored under
 * `keyPrefix`. `store` holds `{ itemsById }`. The outbox entries of an item carry its `itemId`.
 */
export async function openCollection({ recordStore, outbox }, keyPrefix) {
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
    if (Object.keys(records).length === 0) {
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
    const serverIds = new Set(page.items.map((item) => item.id));
    return {
      savedItems: page.items.filter(
        (item) => !editedIds.has(item.id) && !shallow(item, getItem(item.id)),
      ),
      removedIds: listItems()
        .filter((item) => !editedIds.has(item.id) && !serverIds.has(item.id))
        .filter((item) => isCovered(item, page))
        .map((item) => item.id),
    };
  }

  /**
   * Stores and returns the page from `fetchPage`. A stored item that it lacks is removed if
   * `isCovered(item, page)`. An item with a write that the response may predate stays as it is.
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
