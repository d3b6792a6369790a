/** Deletes each file or directory in `mediaPaths`. A missing one counts as deleted. */
export async function deleteMedia({ mediaStore }, { mediaPaths }) {
  await Promise.all(mediaPaths.map(mediaStore.deletePath));
}
