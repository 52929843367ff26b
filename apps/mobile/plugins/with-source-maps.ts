import { withSentry } from '@sentry/react-native/expo';
import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The `xcode` package has no type declarations. */
interface XcodeProject {
  addBuildProperty: (name: string, value: string) => void;
}

/** Gradle writes a source map by default. Without one, Hermes leaves over 1 MB of debug data in the bundle. */
const withIosSourceMap: ConfigPlugin = config =>
  withXcodeProject(config, projectConfig => {
    const project = projectConfig.modResults as XcodeProject;
    project.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"');
    return projectConfig;
  });

/** The upload fails a build that has no Sentry account, so it is added only if crash reports are enabled. */
const withSourceMapUpload: ConfigPlugin = config =>
  process.env.EXPO_PUBLIC_SENTRY_DSN
    ? withSentry(config, { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT })
    : config;

const withSourceMaps: ConfigPlugin = config => withSourceMapUpload(withIosSourceMap(config));

// Expo loads a config plugin from the default export.
export default withSourceMaps;
