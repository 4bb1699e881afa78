export * from "./ranges"
export { setReading } from "./set-reading"
