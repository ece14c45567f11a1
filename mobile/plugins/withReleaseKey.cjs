const { withAppBuildGradle } = require('expo/config-plugins');

// It comes last in the file, so it overrides the template's choice.
const SIGNING = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('GTD_KEYSTORE')) {
                storeFile file(GTD_KEYSTORE)
                storePassword GTD_KEYSTORE_PASSWORD
                keyAlias 'gtd'
                keyPassword GTD_KEYSTORE_PASSWORD
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:preReleaseBuild') && !project.hasProperty('GTD_KEYSTORE')) {
        throw new GradleException('A release needs a key of your own. Set GTD_KEYSTORE; see docs/phone-app.md.')
    }
}
`;

/**
 * Signs an Android release with the builder's own key. The template's debug key is public, so anyone
 * could sign an update that reads the app's data.
 */
module.exports = function withReleaseKey(config) {
  return withAppBuildGradle(config, (project) => {
    if (!project.modResults.contents.includes(SIGNING)) project.modResults.contents += SIGNING;
    return project;
  });
};
