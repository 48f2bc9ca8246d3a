import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins.js';

/** The app is in English only. With the template's default, a right-to-left locale mirrors it. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    // Without this, a library that declares `true` fails the manifest merge.
    application.$['tools:replace'] = 'android:supportsRtl';
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });

export default withLeftToRightLayout;
