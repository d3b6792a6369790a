export const mediaSources = {
  /** Resolves to the `source` prop with which an image or video loads `url` as the signed-in user. */
  async resolveSource(url, token) {
    return { uri: url, headers: { Authorization: `Bearer ${token}` } };
  },
};
