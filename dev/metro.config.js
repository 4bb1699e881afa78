const path = require("node:path")

const { createMetroConfig } = require("../scripts/create-metro-config")

const config = createMetroConfig(__dirname)
const sharedDirectories = ["assets", "modules", "src"].map((name) =>
  path.join(__dirname, "..", name)
)

module.exports = { ...config, watchFolders: [...config.watchFolders, ...sharedDirectories] }
