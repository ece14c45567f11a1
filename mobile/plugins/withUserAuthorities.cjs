const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'network_security_config';
// This file overrides the manifest's `usesCleartextTraffic`, which debug builds need to reach Metro.
const CLEARTEXT_BY_VARIANT = { main: false, debug: true, debugOptimized: true };

const configuration = (cleartext) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${cleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

async function writeConfigurations(project) {
  for (const [variant, cleartext] of Object.entries(CLEARTEXT_BY_VARIANT)) {
    const folder = join(project.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, `${NAME}.xml`), configuration(cleartext));
  }
  return project;
}

/** Makes Android trust the authorities that the phone's owner installed, such as mkcert's, as iOS does. */
module.exports = function withUserAuthorities(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeConfigurations]),
    (project) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
      application.$['android:networkSecurityConfig'] = `@xml/${NAME}`;
      return project;
    },
  );
};
