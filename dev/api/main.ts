import { parseArgs } from "node:util"

import { startDevApi } from "./start-dev-api"

const { values } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    port: { type: "string", default: "0" },
    "return-url": { type: "string", multiple: true, default: [] },
  },
})

const { url, kind } = await startDevApi({
  host: values.host,
  port: Number(values.port),
  appReturnUrls: values["return-url"],
  databaseUrl: process.env.DATABASE_URL,
})
console.log(`API (${kind}): ${url}`)
