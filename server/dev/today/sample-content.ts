/** `themeId` names the built-in call theme that an item's picture is cut from. */
export const SAMPLE_ARTICLES = [
  {
    feed: "harbor-post",
    ageHours: 1,
    themeId: "harbor",
    title: "Ferry timetable adds late boats from Friday",
  },
  {
    feed: "consumer-desk",
    ageHours: 3,
    themeId: "pulse",
    title: "How to spot this month’s parcel-fee call scam",
  },
  { feed: "harbor-post", ageHours: 5, themeId: "skyline", title: "Library reopens its rooftop reading room" },
  {
    feed: "harbor-post",
    ageHours: 8,
    themeId: "lanterns",
    title: "Lantern festival returns to the waterfront",
  },
  { feed: "consumer-desk", ageHours: 14, title: "Your bank will never ask for a sign-in code by phone" },
  {
    feed: "harbor-post",
    ageHours: 20,
    themeId: "pine",
    title: "Ridge trail opens again after two years of repairs",
  },
  {
    feed: "harbor-post",
    ageHours: 30,
    themeId: "meteors",
    title: "Where to watch this week’s meteor shower",
  },
];

export const SAMPLE_FEED_TITLES: Record<string, string> = {
  "harbor-post": "Harbor Post",
  "consumer-desk": "Consumer Desk",
};

export const SAMPLE_TRACK_DURATION_SEC = 32;

/** `rootNote` is a MIDI note number. */
export const SAMPLE_TRACKS = [
  { title: "Slow Morning", fileName: "slow-morning.mp3", themeId: "dusk", rootNote: 60, notesPerSec: 2 },
  { title: "Open Water", fileName: "open-water.mp3", themeId: "tide", rootNote: 55, notesPerSec: 3 },
  {
    title: "Northern Lights",
    fileName: "northern-lights.mp4",
    themeId: "borealis",
    rootNote: 57,
    notesPerSec: 1,
  },
  { title: "Night Drive", fileName: "night-drive.mp3", themeId: "outrun", rootNote: 50, notesPerSec: 4 },
];
