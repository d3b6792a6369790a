// Usage: node renderScene.js SCENE_NAME OUTPUT_PATH
import { SWING_SCENES } from '../media/scenes.js';
import { renderSampleSwing } from './sampleSwing.js';

const [sceneName, outputPath] = process.argv.slice(2);
await renderSampleSwing(outputPath, SWING_SCENES[sceneName]);
