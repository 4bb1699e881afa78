export { TabsLayout as default } from "@/modules/bootstrap/ui/tabs-layout"
