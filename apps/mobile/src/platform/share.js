import Share from 'react-native-share';

/** Each method opens the share sheet, and also resolves when the user dismisses it. */
export const share = {
  shareText: (message) => Share.open({ message, failOnCancel: false }),
  shareFile: ({ uri, mimeType }) => Share.open({ url: uri, type: mimeType, failOnCancel: false }),
};
