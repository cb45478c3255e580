const { createAppConfig } = require('./config/createAppConfig');

module.exports = createAppConfig({
  rootDirectory: '.',
  appId: 'app.pestfolio',
  allowsInternet: false,
});
