import { QueryClient } from "@tanstack/react-query"

// Most queries read the device, so by default they neither wait for a network nor retry.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
})
