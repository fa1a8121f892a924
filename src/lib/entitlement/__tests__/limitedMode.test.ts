import { type Access, type GatedAction, isActionAllowed, selectEditableSongId } from "..";

const LIMITED: Access = { status: "expired", editableSongId: "a" };
const BLOCKED_ACTIONS: GatedAction[] = [
  { type: "createSong" },
  { type: "editSong", songId: "b" },
  { type: "export" },
  { type: "playFromCircleOrScales" },
  { type: "addFromCircleOrScales" },
];

describe("isActionAllowed", () => {
  it.each(BLOCKED_ACTIONS)("allows $type during a trial", (action) => {
    expect(isActionAllowed(action, { status: "trial", editableSongId: null })).toBe(true);
  });

  it.each(BLOCKED_ACTIONS)("blocks $type in limited mode", (action) => {
    expect(isActionAllowed(action, LIMITED)).toBe(false);
  });

  it("allows a first song in limited mode", () => {
    expect(isActionAllowed({ type: "createSong" }, { ...LIMITED, editableSongId: null })).toBe(
      true,
    );
  });

  it("allows edits to the editable song in limited mode", () => {
    expect(isActionAllowed({ type: "editSong", songId: "a" }, LIMITED)).toBe(true);
  });
});

describe("selectEditableSongId", () => {
  const songs = [
    { id: "oldest", updatedAt: "2027-01-01T00:00:00.000Z" },
    { id: "newest", updatedAt: "2027-01-03T00:00:00.000Z" },
    { id: "middle", updatedAt: "2027-01-02T00:00:00.000Z" },
  ];

  it("selects the song edited last", () => {
    expect(selectEditableSongId(songs, null)).toBe("newest");
  });

  it("keeps the current song when another has a later edit", () => {
    expect(selectEditableSongId(songs, "oldest")).toBe("oldest");
  });

  it("selects again once the current song is deleted", () => {
    expect(selectEditableSongId(songs, "deleted")).toBe("newest");
  });

  it("is null without songs", () => {
    expect(selectEditableSongId([], "deleted")).toBeNull();
  });
});
