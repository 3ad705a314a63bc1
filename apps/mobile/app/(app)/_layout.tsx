export { SignedInLayout as default } from "@/navigation/SignedInLayout";

// A deep link opens its screen above the tabs, so Back stays inside the app.
export const unstable_settings = { anchor: "(tabs)" };
