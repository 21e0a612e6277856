export const AR_ITEMS = [
  {
    id: "sunglasses",
    label: "Shades",
    texture: require("@/assets/ar-items/textures/sunglasses.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/sunglasses.png"),
  },
  {
    id: "hearts",
    label: "Hearts",
    texture: require("@/assets/ar-items/textures/hearts.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/hearts.png"),
  },
  {
    id: "crown",
    label: "Crown",
    texture: require("@/assets/ar-items/textures/crown.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/crown.png"),
  },
  {
    id: "party-hat",
    label: "Party",
    texture: require("@/assets/ar-items/textures/party-hat.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/party-hat.png"),
  },
  {
    id: "cat",
    label: "Cat",
    texture: require("@/assets/ar-items/textures/cat.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/cat.png"),
  },
  {
    id: "bunny",
    label: "Bunny",
    texture: require("@/assets/ar-items/textures/bunny.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/bunny.png"),
  },
  {
    id: "puppy",
    label: "Puppy",
    texture: require("@/assets/ar-items/textures/puppy.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/puppy.png"),
  },
  {
    id: "flowers",
    label: "Flowers",
    texture: require("@/assets/ar-items/textures/flowers.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/flowers.png"),
  },
  {
    id: "moustache",
    label: "Dapper",
    texture: require("@/assets/ar-items/textures/moustache.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/moustache.png"),
  },
  {
    id: "halo",
    label: "Halo",
    texture: require("@/assets/ar-items/textures/halo.png"),
    thumbnail: require("@/assets/ar-items/thumbnails/halo.png"),
  },
] as const satisfies { id: string; label: string; texture: number; thumbnail: number }[];

export type ArItem = (typeof AR_ITEMS)[number];
