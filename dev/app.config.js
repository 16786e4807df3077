// Native settings come from ../app.config.ts, from which the dev client is built.
module.exports = {
  name: 'Firnline',
  slug: 'firnline',
  scheme: 'firnline',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
