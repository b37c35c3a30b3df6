const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY = "implementation 'com.google.mlkit:text-recognition:16.0.1'";

/**
 * expo-text-extractor uses the ML Kit whose model Google Play downloads at first use, and fails until then.
 * This artefact has the same API with the model inside the app, so the first picture is read offline too.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(DEPENDENCY))
      mod.modResults.contents += `\ndependencies {\n    ${DEPENDENCY}\n}\n`;
    return mod;
  });
