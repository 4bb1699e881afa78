module.exports = require("./scripts/create-metro-config").createMetroConfig(__dirname)
