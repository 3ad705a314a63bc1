export { Screen as default } from "@/components/layout/Screen";
