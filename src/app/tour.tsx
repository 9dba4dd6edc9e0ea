export { TourScreen as default } from "@/src/lib/welcome/tour-screen";
