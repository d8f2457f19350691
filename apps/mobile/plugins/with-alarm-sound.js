const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const SOUND = 'assets/sounds/alarm.wav';

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withAndroidSound = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const folder = path.join(platformProjectRoot, 'app/src/main/res/raw');
      await mkdir(folder, { recursive: true });
      await copyFile(path.join(projectRoot, SOUND), path.join(folder, path.basename(SOUND)));
      return mod;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withIosSound = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      groupName: 'Resources',
      filepath: path.join('..', SOUND),
      isBuildFile: true,
    });
    return mod;
  });

/**
 * The system plays a notification's sound, so it has to be a native resource and not one of Metro's assets.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withIosSound(withAndroidSound(config));
