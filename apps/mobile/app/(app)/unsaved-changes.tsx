export { UnsavedChangesScreen as default } from "@/modules/syncStatus/screens/UnsavedChangesScreen";
