export { LicensesScreen as default } from "@/modules/settings/ui/licenses-screen"
