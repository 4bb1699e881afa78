export { CreditsScreen as default } from "@/modules/settings/ui/credits-screen"
