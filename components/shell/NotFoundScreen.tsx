import { router } from "expo-router";
import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import StateView from "@/components/ui/StateView";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateView
        artwork="map-marker-question-outline"
        title="Page not found"
        message="That link doesn't lead anywhere in Final Six."
      >
        <Button
          label="Go to your rounds"
          onPress={() => router.dismissTo("/")}
        />
      </StateView>
    </Screen>
  );
}
