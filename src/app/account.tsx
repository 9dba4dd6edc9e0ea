export { AccountScreen as default } from "@/src/lib/auth/account-screen";
