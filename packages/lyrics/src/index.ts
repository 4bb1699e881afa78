export * from "./model"
export { detectLanguage } from "./language"
export * from "./limits"
export * from "./schema"
