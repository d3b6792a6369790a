/** Returns the result of `processFile()`. An error that it throws is rethrown with `fileName`. */
export async function attributeErrorsToFile(fileName, processFile) {
  try {
    return await processFile();
  } catch (error) {
    throw new Error(`${fileName}: ${error.message}`, { cause: error });
  }
}
