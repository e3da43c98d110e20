module.exports = {
  API_URL: process.env.E2E_API_URL ?? 'http://127.0.0.1:8090',
  APP_URL: process.env.E2E_APP_URL ?? 'http://localhost:8091',
};
