export * from "./model"
