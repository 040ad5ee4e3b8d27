/** The entry point of the browser preview. */
import "@expo/metro-runtime";
import "@/dev/polyfills";
// Before the app, because expo-router reads the URL as soon as it is imported.
import { requestedResetMode } from "@/dev/reset-mode";

import { registerApp } from "@/components/shell/register-app";
import { preparePreview } from "@/dev/prepare-preview";

registerApp(() => preparePreview(requestedResetMode));
