import { BLUES_TEMPLATES } from "./blues";
import { FOLK_TEMPLATES } from "./folk";
import { JAZZ_TEMPLATES } from "./jazz";
import { POP_TEMPLATES } from "./pop";
import { ROCK_TEMPLATES } from "./rock";
import type { Template } from "./types";

export { toTemplateDraft } from "./toTemplateDraft";
export { type Genre, GENRES, type Template } from "./types";

export const TEMPLATES: Template[] = [
  ...POP_TEMPLATES,
  ...JAZZ_TEMPLATES,
  ...BLUES_TEMPLATES,
  ...ROCK_TEMPLATES,
  ...FOLK_TEMPLATES,
];
