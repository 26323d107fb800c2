// The API address that Babel writes into the phone bundle. Only debug builds accept the default.
module.exports = (
  process.env.DANDALI_API_URL ?? 'http://localhost:3000'
).replace(/\/+$/, '');
