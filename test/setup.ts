import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

// `findBy` and `waitFor` return as soon as they succeed; the limit only has to outlast a busy machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-safe-area-context", () => {
  return jest.requireActual("react-native-safe-area-context/jest/mock").default;
});
