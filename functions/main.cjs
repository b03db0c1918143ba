// Firebase finds functions by export name, and only CommonJS can export computed names.
module.exports = require('./index.js').functions;
