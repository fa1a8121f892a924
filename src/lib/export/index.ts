export { encodeMidi } from "./midi";
