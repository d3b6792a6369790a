import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

const require = createRequire(import.meta.url);

/** Evaluates LiteRT's Emscripten loader, a classic script that declares `ModuleFactory`. */
function importScripts(scriptPath) {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`,
    ['require', '__dirname'],
  );
  globalThis.ModuleFactory = evaluateScript(require, path.dirname(scriptPath));
}

/**
 * Starts LiteRT. It targets browsers, so this defines the globals of a web worker: call it only in
 * a worker thread, where no other library can see them.
 */
export async function startLiteRt() {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(path.resolve(require.resolve('@litertjs/core'), '../../wasm'));
}

/**
 * Compiles the model `fileName` of @mediapipe/pose. Returns a function that runs it on a
 * `Float32Array` and resolves to the outputs with `outputNames`, in that order.
 */
export async function loadModel(fileName, outputNames) {
  const modelBytes = readFileSync(require.resolve(`@mediapipe/pose/${fileName}`));
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  const [{ name, shape }] = model.getInputDetails();

  return async function runModel(values) {
    const input = new Tensor(values, shape);
    const outputs = await model.run({ [name]: input });
    const results = outputNames.map((outputName) => outputs[outputName].toTypedArray());
    [input, ...Object.values(outputs)].forEach((tensor) => tensor.delete());
    return results;
  };
}
