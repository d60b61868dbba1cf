// Metro's configuration. Only the PDF viewer's page is minified, because Hermes compiles the app itself.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Terser's compression pass takes most of the time for PDF.js, and makes it only slightly smaller.
config.transformer.minifierConfig.compress = false;

module.exports = config;
