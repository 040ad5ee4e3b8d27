/** The entry point of the iOS and Android apps. */
import "@expo/metro-runtime";

import { registerApp } from "@/components/shell/register-app";
import { createDeviceServices } from "@/lib/device/create-device-services";

registerApp(createDeviceServices);
