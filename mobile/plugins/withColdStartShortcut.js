const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const OVERRIDE = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = ExpoQuickActionsAppDelegate().application(application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }`;

const ADDITIONS = [
  {
    tag: 'shortcut-import',
    anchor: /^import React$/,
    offset: 1,
    newSrc: 'internal import ExpoQuickActions',
  },
  { tag: 'shortcut-override', anchor: /^ {2}\/\/ Linking API$/, offset: 0, newSrc: OVERRIDE },
];

/**
 * expo-quick-actions looks for the shortcut that started the app in the launch options, which an
 * app with scenes never gets. This hands it the shortcut from where Expo delivers it instead.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, comment: '//' }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
