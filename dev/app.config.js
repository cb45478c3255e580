const { createAppConfig } = require('../config/createAppConfig');

// A debug build needs INTERNET to reach Metro. Its own ID keeps its data apart from a release's.
module.exports = createAppConfig({
  rootDirectory: '..',
  appId: 'app.pestfolio.dev',
  allowsInternet: true,
});
