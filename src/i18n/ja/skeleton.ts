export const skeleton = {
  label: "読み込み中",
}
