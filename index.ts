import { createNativeServices } from "@/src/lib/platform/native-services";
import { registerApp } from "@/src/lib/shell/register-app";

registerApp(createNativeServices());
