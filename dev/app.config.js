const { expo } = require('../app.json');

// Config plugins shape native builds, which are made from the repository root.
const { icon, ios, android, plugins, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, web: { output: 'single' } };
