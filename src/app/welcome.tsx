export { WelcomeScreen as default } from "@/src/lib/welcome/welcome-screen";
