export { TimeZoneScreen as default } from "@/modules/profile/screens/TimeZoneScreen";
