import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fake-services";
import { pressControl, renderApp } from "@/test/support/render-app";

function createServicesWithOneOpenFailure() {
  const services = createFakeServices();
  jest
    .spyOn(services, "openSqlDriver")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  return services;
}

it("shows the cause when the database cannot be opened", async () => {
  await renderApp({ services: createServicesWithOneOpenFailure() });

  expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
});

it("opens the requested route after a retry", async () => {
  await renderApp({
    services: createServicesWithOneOpenFailure(),
    initialUrl: "/unknown",
  });

  await pressControl("Try again");

  expect(screen.getByText("Page not found")).toBeOnTheScreen();
});
