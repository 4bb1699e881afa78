import { fileURLToPath } from "node:url"
import { defineConfig } from "vitest/config"

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{modules,packages,plugins,scripts,src}/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "native",
          include: ["{modules,scripts}/**/*.native-test.ts"],
          hookTimeout: 180_000,
          testTimeout: 120_000,
        },
      },
      {
        extends: true,
        test: {
          name: "server",
          include: ["{server,dev/api}/**/*.test.ts"],
          hookTimeout: 60_000,
          testTimeout: 60_000,
        },
      },
    ],
  },
})
