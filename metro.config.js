module.exports = require('./config/create-metro-config').createMetroConfig(__dirname)
