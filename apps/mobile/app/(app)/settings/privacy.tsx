export { PrivacyScreen as default } from "@/modules/profile/screens/PrivacyScreen";
