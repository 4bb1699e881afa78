import type { Adapter, AdapterPayload } from "oidc-provider"

/** Storage for one oidc-provider model. The built-in adapter prints a warning at every start. */
export function createMapAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>()
  return {
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async (code) =>
      [...payloads.values()].find(({ userCode }) => userCode === code),
    async upsert(id, payload) {
      payloads.set(id, payload)
    },
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) })
    },
    async destroy(id) {
      payloads.delete(id)
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id)
    },
  }
}
