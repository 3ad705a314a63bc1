export { CalendarScreen as default } from "@/modules/calendar/screens/CalendarScreen";
