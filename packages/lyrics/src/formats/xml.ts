import { SaxesParser } from "saxes"

import { LyricParseError } from "./result"

/** Names have no namespace prefix, since many TTML files reset or omit their namespaces. */
export interface XmlElement {
  name: string
  attributes: Record<string, string | undefined>
  children: (XmlElement | string)[]
}

/** Keeps the recursive readers of the tree within the call stack. */
const MAX_DEPTH = 64
const CDATA_OR_BARE_AMPERSAND_PATTERN =
  /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!(?:#\d+|#x[\da-fA-F]+|amp|apos|gt|lt|nbsp|quot);)/g

function getLocalName(name: string): string {
  return name.slice(name.indexOf(":") + 1)
}

/** Returns a nameless element whose child is the root element. */
export function parseXml(text: string): XmlElement {
  const documentElement: XmlElement = { name: "", attributes: {}, children: [] }
  const ancestors: XmlElement[] = []
  let element = documentElement

  const parser = new SaxesParser()
  parser.ENTITIES.nbsp = "\u00a0"
  parser.on("error", ({ message }) => {
    throw new LyricParseError("damaged_file", `file is damaged XML: ${message}`)
  })
  parser.on("opentag", (tag) => {
    const child: XmlElement = { name: getLocalName(tag.name), attributes: {}, children: [] }
    for (const name in tag.attributes) child.attributes[getLocalName(name)] = tag.attributes[name]
    element.children.push(child)
    if (ancestors.push(element) > MAX_DEPTH) parser.fail(`depth exceeds ${MAX_DEPTH} elements`)
    element = child
  })
  parser.on("closetag", () => {
    element = ancestors.pop() ?? documentElement
  })
  parser.on("text", (content) => element.children.push(content))
  parser.on("cdata", (content) => element.children.push(content))

  // Files edited as text often have "you & me", which has only one possible meaning.
  const escapedText = text.includes("&")
    ? text.replace(CDATA_OR_BARE_AMPERSAND_PATTERN, (match) => (match === "&" ? "&amp;" : match))
    : text
  parser.write(escapedText).close()
  return documentElement
}

export function getChildElements(element: XmlElement): XmlElement[] {
  return element.children.filter((child) => typeof child !== "string")
}

/** Returns the outermost descendants that satisfy `isMatch`, in document order. */
export function findElements(
  element: XmlElement,
  isMatch: (descendant: XmlElement) => boolean
): XmlElement[] {
  return getChildElements(element).flatMap((child) =>
    isMatch(child) ? [child] : findElements(child, isMatch)
  )
}

export function getTextContent(element: XmlElement): string {
  return element.children
    .map((child) => (typeof child === "string" ? child : getTextContent(child)))
    .join("")
}
