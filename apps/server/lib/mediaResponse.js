/** Sends the file at `mediaPath`, or the part that the Range header names, with `headers`. */
export function sendMediaFile({ config }, response, mediaPath, headers) {
  // Without `root`, Express refuses a MEDIA_DIRECTORY that lies under a dot directory.
  response.sendFile(mediaPath, { root: config.mediaDirectory, headers });
}
