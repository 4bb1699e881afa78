import kotlin from "@ast-grep/lang-kotlin"
import swift from "@ast-grep/lang-swift"
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi"

registerDynamicLanguage({ kotlin, swift })

function collectErrors(node: SgNode): string[] {
  const { start, end } = node.range()
  const position = `${start.line + 1}:${start.column + 1}`
  if (node.kind() === "ERROR") return [`${position} unexpected ${node.text().split("\n")[0]}`]
  // Tree-sitter recovers from a missing token by inserting it with zero width.
  if (start.index === end.index) return [`${position} missing ${node.kind()}`]
  return node.children().flatMap(collectErrors)
}

/** Parses `source` with its Tree-sitter grammar. Names and types are not resolved. */
export function findSyntaxErrors(language: "kotlin" | "swift", source: string): string[] {
  // The grammars lack Kotlin's ..< operator and Swift's compiler directives inside a type.
  const supportedSource =
    language === "kotlin"
      ? source.replaceAll("..<", ".. ")
      : source.replace(/^ *#(if|elseif|else|endif)\b.*/gm, "")
  return collectErrors(parse(language, supportedSource).root())
}
