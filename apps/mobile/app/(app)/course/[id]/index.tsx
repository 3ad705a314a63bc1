export { CourseDetailScreen as default } from "@/modules/courses/screens/CourseDetailScreen";
