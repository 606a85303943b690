const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the status bar icon of Android's reminders. Notifee has no plugin of its own. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, 'assets/notification.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification.png'),
      );
      return mod;
    },
  ]);
