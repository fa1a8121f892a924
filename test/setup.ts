import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

// `findBy` and `waitFor` return as soon as they succeed; the limit only has to outlast a busy machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-safe-area-context", () => {
  return jest.requireActual("react-native-safe-area-context/jest/mock").default;
});

// The test renderer has no native view handles, and the bottom sheet warns of that on every mount.
const logWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") logWarning(...values);
};
