export { TranslationScreen as default } from "@/modules/dictionary/ui/translation-screen"
