export const photoLibrary = {};
