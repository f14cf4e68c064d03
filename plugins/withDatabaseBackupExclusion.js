const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var databaseResourceValues = URLResourceValues()
    databaseResourceValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(databaseResourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Excludes expo-sqlite's directory, Documents/SQLite, from iCloud Backup at every launch. */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'database-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
