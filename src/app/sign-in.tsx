export { SignInScreen as default } from "@/src/lib/auth/sign-in-screen";
