const LIST_KEY = ['/swings', {}, 'pages'];

/** Returns the functions that apply an acknowledged write to the cached swing queries. */
export function createSwingCache(queryClient) {
  async function updateList(updateItems) {
    // A response that was requested before the write would undo it.
    await queryClient.cancelQueries({ queryKey: LIST_KEY });
    queryClient.setQueryData(
      LIST_KEY,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page, pageIndex) => ({
            ...page,
            items: updateItems(page.items, pageIndex),
          })),
        },
    );
    queryClient.invalidateQueries({ queryKey: LIST_KEY });
  }

  const setDetails = (swing) => queryClient.setQueryData([`/swings/${swing.id}`, {}], swing);
  const omitSwing = (items, id) => items.filter((item) => item.id !== id);

  return {
    addSwing(swing) {
      setDetails(swing);
      return updateList((items, pageIndex) => [
        ...(pageIndex === 0 ? [swing] : []),
        ...omitSwing(items, swing.id),
      ]);
    },

    replaceSwing(swing) {
      setDetails(swing);
      return updateList((items) => items.map((item) => (item.id === swing.id ? swing : item)));
    },

    removeSwing(id) {
      queryClient.removeQueries({ queryKey: [`/swings/${id}`] });
      return updateList((items) => omitSwing(items, id));
    },
  };
}
