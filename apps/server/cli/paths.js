import path from 'node:path';

/** Resolves `filePath` from the caller's directory. npm moves to the root and sets `INIT_CWD`. */
export function resolveCallerPath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), filePath);
}
