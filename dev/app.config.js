const { expo } = require('../app.json');

// The config plugins and icons apply only to native builds, which use the root project.
const { plugins, icon, android, ...sharedConfig } = expo;

module.exports = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false } },
  experiments: { reactCompiler: true },
};
