export { DeleteAccountScreen as default } from "@/modules/profile/screens/DeleteAccountScreen";
