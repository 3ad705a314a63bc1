export { CourseEditScreen as default } from "@/modules/courses/screens/CourseEditScreen";
