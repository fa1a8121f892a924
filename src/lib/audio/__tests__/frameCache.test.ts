import { createFrameCache } from "../frameCache";

function listRenderedKeys(keys: string[]) {
  const cache = createFrameCache(4);
  const renderedKeys: string[] = [];
  for (const key of keys) {
    cache.getOrRender(key, () => {
      renderedKeys.push(key);
      return new Int16Array(1);
    });
  }
  return renderedKeys;
}

it("renders a key once while it fits", () => {
  expect(listRenderedKeys(["a", "b", "a", "b"])).toEqual(["a", "b"]);
});

it("evicts the least recently used key when it is full", () => {
  expect(listRenderedKeys(["a", "b", "a", "c", "a", "b"])).toEqual(["a", "b", "c", "b"]);
});
