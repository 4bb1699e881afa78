require("react-native-gesture-handler/jestSetup")
// Gesture Handler asks for the UI runtime, which Jest lacks.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: undefined,
}))
jest.mock("react-native-reanimated", () => require("./actual-reanimated"))
require("react-native-reanimated").setUpTests()

jest.mock("@lodev09/react-native-true-sheet", () =>
  require("@lodev09/react-native-true-sheet/mock")
)
jest.mock("@lodev09/react-native-true-sheet/reanimated", () =>
  require("@lodev09/react-native-true-sheet/reanimated/mock")
)

// Only Metro compiles the style sheet, so Jest has no theme colors.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => "#808080") : "#808080"),
}))

const consoleProblems = []
for (const methodName of ["error", "warn"]) {
  console[methodName] = (...values) => consoleProblems.push(require("node:util").format(...values))
}

afterEach(() => {
  const problems = new Set(consoleProblems.splice(0))
  if (problems.size > 0) throw new Error(`console output:\n${[...problems].join("\n")}`)
})
