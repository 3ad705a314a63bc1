export { AddCourseScreen as default } from "@/modules/imports/screens/AddCourseScreen";
