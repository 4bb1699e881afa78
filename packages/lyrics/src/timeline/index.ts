export * from "./create-timeline"
export * from "./progress"
