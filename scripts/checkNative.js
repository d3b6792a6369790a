// Checks the native projects as far as is possible without Xcode or the Android SDK.
import { runChecks } from './checkRunner.js';
import { checkAndroidResources } from './native/androidResources.js';
import { checkKotlinFixtures, checkKotlinStyle } from './native/kotlin.js';
import { checkAutolinking, checkCodegen } from './native/reactNative.js';
import { checkSwiftSyntax, checkXmlSyntax } from './native/syntax.js';
import { checkAssetCatalogs, checkXcodeProject } from './native/xcodeProject.js';

await runChecks({
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Xcode project': checkXcodeProject,
  'Asset catalogs': checkAssetCatalogs,
  'Property lists and XML': checkXmlSyntax,
  'Swift syntax': checkSwiftSyntax,
  'Android resources': checkAndroidResources,
  'Kotlin style': checkKotlinStyle,
  'Kotlin watch logic': checkKotlinFixtures,
});
